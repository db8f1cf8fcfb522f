import { extractListingUrl, parseListingText } from '@giebel/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useIsOnline,
  useServices,
  useUserSession,
} from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import { useAction } from '../../../shared/ui';
import { classifySharedText } from '../domain/sharedText';
import { requestListing } from '../infrastructure/requestListing';

export function useImportViewModel(initialUrl: string) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clipboard } = useServices();
  const { api } = useUserSession();
  const isOnline = useIsOnline();
  const { runAction, isRunning } = useAction();
  const [input, setInput] = useState(initialUrl);
  const [error, setError] = useState<string>();

  function changeInput(text: string) {
    setInput(text);
    setError(undefined);
  }

  async function importUrl(url: string) {
    changeInput(url);
    if (!isOnline) {
      return;
    }
    const listing = await requestListing(api, { url });
    // The user may have cancelled meanwhile.
    if (navigation.isFocused()) {
      navigation.replace('ImportResult', { sourceUrl: url, listing });
    }
  }

  async function importClipboard() {
    const content = classifySharedText(await clipboard.getString());
    if ('url' in content) {
      await importUrl(content.url);
    } else if (parseListingText(content.text)) {
      navigation.replace('ImportText', content);
    } else {
      setError(t('listingImport.link.emptyClipboard'));
    }
  }

  return {
    input,
    error,
    isOnline,
    isImporting: isRunning,
    changeInput,
    pasteLink: () => runAction(importClipboard),
    submitLink() {
      const url = extractListingUrl(input);
      if (url) {
        runAction(() => importUrl(url));
      } else {
        setError(t('common.validation.invalidUrl'));
      }
    },
    openTextImport: () => navigation.replace('ImportText', {}),
    openEmptyForm: () =>
      navigation.replace('PropertyForm', {
        sourceUrl: extractListingUrl(input),
      }),
  };
}
