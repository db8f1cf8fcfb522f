import { useTranslation } from 'react-i18next';
import {
  useRecords,
  useServices,
  useUserSession,
} from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { useAction } from '../../../shared/ui';
import { loadChatMessages } from '../../assistant';
import { useHasSynced } from '../../sync';
import {
  createAccountFile,
  createPropertiesFile,
} from '../application/exportFiles';

export function useImportExportViewModel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const { fileService } = useServices();
  const { runAction, isRunning } = useAction();

  async function shareAccountFile() {
    const chatMessages = await loadChatMessages(session.storage);
    await fileService.shareFile(createAccountFile(session, chatMessages));
  }

  return {
    hasSynced: useHasSynced(),
    propertyCount: useRecords('property').length,
    isExporting: isRunning,
    openImport: () => navigation.navigate('SpreadsheetImport'),
    exportProperties: () =>
      runAction(() => fileService.shareFile(createPropertiesFile(session, t))),
    exportAccount: () => runAction(shareAccountFile),
  };
}
