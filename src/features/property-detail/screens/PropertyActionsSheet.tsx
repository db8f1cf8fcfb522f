import { getUrlHost } from '@giebel/core';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../shared/navigation';
import {
  CardList,
  IconTile,
  ListRow,
  Sheet,
  useOpenLink,
} from '../../../shared/ui';
import { usePropertyActionsViewModel } from '../hooks/usePropertyActionsViewModel';

export function PropertyActionsSheet({
  route,
}: ScreenProps<'PropertyActionsSheet'>) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const viewModel = usePropertyActionsViewModel(route.params.propertyId);
  if (!viewModel) {
    return null;
  }
  const { title, sourceUrl } = viewModel.property;
  return (
    <Sheet title={title}>
      <CardList>
        {sourceUrl !== null && (
          <ListRow
            leading={<IconTile icon={ExternalLink} tone="info" />}
            title={t('propertyDetail.openListing')}
            subtitle={getUrlHost(sourceUrl)}
            onPress={() => openLink(sourceUrl)}
          />
        )}
        {viewModel.address !== '' && (
          <ListRow
            leading={<IconTile icon={Copy} />}
            title={t('propertyDetail.copyAddress')}
            subtitle={viewModel.address}
            trailing={null}
            onPress={viewModel.copyAddress}
          />
        )}
        <ListRow
          leading={<IconTile icon={Trash} tone="danger" />}
          title={t('propertyDetail.delete')}
          titleColor="danger"
          trailing={null}
          onPress={viewModel.requestDeletion}
        />
      </CardList>
    </Sheet>
  );
}
