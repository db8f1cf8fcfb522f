import Columns3 from 'lucide-react-native/icons/columns-3';
import Eye from 'lucide-react-native/icons/eye';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Banner,
  Button,
  CardList,
  IconTile,
  ListRow,
  ScreenContent,
  ScreenFooter,
  Text,
} from '../../../shared/ui';
import { ImportIllustration } from './ImportIllustration';

const FEATURES = [
  { name: 'columns', icon: Columns3, tone: 'info' },
  { name: 'preview', icon: Eye, tone: 'accent' },
  { name: 'privacy', icon: ShieldCheck, tone: 'success' },
] as const;

interface FileChoiceProps {
  isOnline: boolean;
  errorMessage: string | undefined;
  limitsText: string;
  chooseFile(): void;
}

export function FileChoice({
  isOnline,
  errorMessage,
  limitsText,
  chooseFile,
}: FileChoiceProps) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenContent className="gap-3">
        {!isOnline && (
          <Banner
            tone="neutral"
            icon={WifiOff}
            title={t('common.offline')}
            message={t('spreadsheet.start.offline')}
          />
        )}
        {isOnline && errorMessage !== undefined && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title={t('spreadsheet.start.failed')}
            message={errorMessage}
          />
        )}
        <View className="grow justify-center py-3">
          <ImportIllustration />
          <Text role="heading" variant="heading" className="mt-6 text-center">
            {t('spreadsheet.start.title')}
          </Text>
          <Text color="secondary" className="mt-2 text-center">
            {t('spreadsheet.start.message')}
          </Text>
        </View>
        <CardList>
          {FEATURES.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`spreadsheet.start.${name}.title`)}
              subtitle={t(`spreadsheet.start.${name}.message`)}
            />
          ))}
        </CardList>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('spreadsheet.start.chooseFile')}
          icon={FolderOpen}
          isDisabled={!isOnline}
          onPress={chooseFile}
        />
        <Text variant="caption" className="text-center">
          {limitsText}
        </Text>
      </ScreenFooter>
    </>
  );
}
