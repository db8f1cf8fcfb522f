import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { showToast } from './toast';

/** Returns a function that opens a web address in the browser. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  return url => {
    Linking.openURL(url).catch(() =>
      showToast({ message: t('common.errors.link'), isError: true }),
    );
  };
}
