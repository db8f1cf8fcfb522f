import { systemClock } from '@giebel/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { subscribeToForeground } from '../../src/shared/infrastructure/native/appState';
import type { Services } from '../../src/shared/ports';
import { createDevConfig } from '../config';
import { createPreviewAppleAuth } from './stand-ins/appleAuth';
import { createPreviewBillingService } from './stand-ins/billingService';
import { PreviewDateTimeInput } from './stand-ins/DateTimeInput';
import { createPreviewDeepLinks } from './stand-ins/deepLinks';
import {
  previewClipboard,
  previewConnectivity,
  previewTokenStore,
} from './stand-ins/device';
import { createPreviewExternalApps } from './stand-ins/externalApps';
import { createPreviewFileService } from './stand-ins/fileService';
import { createPreviewNotifier } from './stand-ins/notifier';
import { PreviewWebPage } from './stand-ins/WebPage';

export function createPreviewServices(): Services {
  return {
    config: createDevConfig(
      `http://${location.hostname}:${document.documentElement.dataset.apiPort}`,
    ),
    clock: systemClock,
    fetch: (url, options) => fetch(url, options),
    openStorage: createAsyncStorage,
    tokenStore: previewTokenStore,
    connectivity: previewConnectivity,
    clipboard: previewClipboard,
    notifier: createPreviewNotifier(),
    billingService: createPreviewBillingService(),
    appleAuth: createPreviewAppleAuth(),
    externalApps: createPreviewExternalApps(),
    fileService: createPreviewFileService(),
    deepLinks: createPreviewDeepLinks(),
    subscribeToForeground,
    getDeviceLanguages: () => navigator.languages,
    setColorScheme: () => undefined,
    hideSplashScreen: () => Promise.resolve(),
    DateTimeInput: PreviewDateTimeInput,
    WebPage: PreviewWebPage,
  };
}
