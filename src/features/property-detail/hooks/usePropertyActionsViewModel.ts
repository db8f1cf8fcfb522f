import { formatAddress } from '@giebel/core';
import { useTranslation } from 'react-i18next';
import {
  useRecord,
  useServices,
  useUserSession,
} from '../../../shared/context';
import {
  useAppNavigation,
  useCloseWhenMissing,
} from '../../../shared/navigation';
import { showToast, useDeletionPrompt } from '../../../shared/ui';
import { deleteProperty } from '../../properties';

export function usePropertyActionsViewModel(propertyId: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useUserSession();
  const { clipboard } = useServices();
  const property = useRecord('property', propertyId);
  useCloseWhenMissing(!property);
  const requestDeletion = useDeletionPrompt({
    title: t('propertyDetail.deletePrompt.title'),
    message: t('propertyDetail.deletePrompt.message'),
    async onConfirm() {
      await deleteProperty(session, propertyId);
      showToast({ message: t('propertyDetail.deleted') });
    },
  });

  return (
    property && {
      property,
      address: formatAddress(property),
      copyAddress() {
        clipboard.setString(formatAddress(property));
        navigation.goBack();
        showToast({ message: t('propertyDetail.addressCopied') });
      },
      requestDeletion,
    }
  );
}
