import Globe from 'lucide-react-native/icons/globe';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Banner, CardList, IconTile, ListRow } from '../../../shared/ui';
import { TextImportRow } from './TextImportRow';

interface ImportFailureProps {
  onOpenWebPage(): void;
  onOpenTextImport(): void;
}

export function ImportFailure({
  onOpenWebPage,
  onOpenTextImport,
}: ImportFailureProps) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        title={t('listingImport.failure.title')}
        message={t('listingImport.failure.message')}
      />
      <CardList>
        <ListRow
          leading={<IconTile icon={Globe} tone="info" />}
          title={t('listingImport.webPage.open')}
          subtitle={t('listingImport.webPage.hint')}
          onPress={onOpenWebPage}
        />
        <TextImportRow onPress={onOpenTextImport} />
      </CardList>
    </>
  );
}
