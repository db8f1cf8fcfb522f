import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Banner,
  Button,
  CardList,
  IconButton,
  IconTile,
  LinkButton,
  ListRow,
  NavigationBar,
  Screen,
  ScreenContent,
  ScreenFooter,
  SectionHeader,
  TextField,
} from '../../../shared/ui';
import { ImportIntroduction } from '../components/ImportIntroduction';
import { TextImportRow } from '../components/TextImportRow';
import { useImportViewModel } from '../hooks/useImportViewModel';

function ImportForm({ initialUrl }: { initialUrl: string }) {
  const { t } = useTranslation();
  const viewModel = useImportViewModel(initialUrl);
  const { input, isOnline, isImporting, changeInput, submitLink } = viewModel;
  return (
    <Screen>
      <NavigationBar isModal title={t('listingImport.title')} />
      <ScreenContent className="gap-4">
        {isOnline ? (
          <ImportIntroduction />
        ) : (
          <Banner
            tone="neutral"
            icon={WifiOff}
            title={t('common.offline')}
            message={t('listingImport.link.offline')}
          />
        )}
        <TextField
          label={t('listingImport.link.label')}
          icon={Link}
          placeholder="https://"
          value={input}
          error={viewModel.error}
          onChangeText={changeInput}
          onSubmitEditing={submitLink}
          readOnly={isImporting}
          inputMode="url"
          returnKeyType="go"
          autoCapitalize="none"
          autoCorrect={false}
          accessory={
            input === '' ? (
              <LinkButton
                label={t('listingImport.paste')}
                icon={ClipboardPaste}
                onPress={viewModel.pasteLink}
                className="pl-1 pr-3.5"
              />
            ) : (
              <IconButton
                icon={X}
                variant="muted"
                label={t('listingImport.link.clear')}
                isDisabled={isImporting}
                onPress={() => changeInput('')}
              />
            )
          }
        />
        <View>
          <SectionHeader title={t('listingImport.otherWays')} />
          <CardList>
            <TextImportRow onPress={viewModel.openTextImport} />
            <ListRow
              leading={<IconTile icon={Pencil} />}
              title={t('listingImport.manual.open')}
              subtitle={t('listingImport.manual.hint')}
              onPress={viewModel.openEmptyForm}
            />
          </CardList>
        </View>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t(
            isImporting ? 'listingImport.reading' : 'listingImport.link.submit',
          )}
          isLoading={isImporting}
          isDisabled={!isOnline}
          onPress={submitLink}
        />
      </ScreenFooter>
    </Screen>
  );
}

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { url = '' } = route.params;
  // The key refills the field when a deep link arrives while this screen is open.
  return <ImportForm key={url} initialUrl={url} />;
}
