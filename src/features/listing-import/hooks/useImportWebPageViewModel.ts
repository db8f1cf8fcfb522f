import { getUrlHost } from '@giebel/core';
import { useRef, useState } from 'react';
import {
  useIsOnline,
  useServices,
  useUserSession,
} from '../../../shared/context';
import { useAppNavigation } from '../../../shared/navigation';
import type { WebPageHandle } from '../../../shared/ports';
import { useAction } from '../../../shared/ui';
import { requestListing } from '../infrastructure/requestListing';

export function useImportWebPageViewModel(url: string) {
  const navigation = useAppNavigation();
  const { WebPage } = useServices();
  const { api } = useUserSession();
  const { runAction, isRunning } = useAction();
  const pageRef = useRef<WebPageHandle>(null);
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const [isUnreadable, setIsUnreadable] = useState(false);

  async function importPage() {
    setIsUnreadable(false);
    const snapshot = await pageRef.current?.captureSnapshot();
    const listing = snapshot && (await requestListing(api, snapshot));
    if (!listing) {
      setIsUnreadable(true);
    } else if (navigation.isFocused()) {
      navigation.popTo('ImportResult', { sourceUrl: snapshot.url, listing });
    }
  }

  return {
    WebPage,
    pageProps: {
      ref: pageRef,
      url,
      onLoad: setLoadedUrl,
      onError: () => setHasLoadFailed(true),
    },
    host: getUrlHost(loadedUrl || url),
    isOnline: useIsOnline(),
    isLoading: loadedUrl === null && !hasLoadFailed,
    isImporting: isRunning,
    hasLoadFailed,
    isUnreadable,
    submitPage: () => runAction(importPage),
    reloadPage() {
      setLoadedUrl(null);
      setHasLoadFailed(false);
    },
  };
}
