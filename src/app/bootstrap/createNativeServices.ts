import { systemClock } from '@giebel/core';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Appearance } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getLocales } from 'react-native-localize';
import { createNativeAppleAuth } from '../../shared/infrastructure/native/appleAuth';
import { subscribeToForeground } from '../../shared/infrastructure/native/appState';
import { createNativeBillingService } from '../../shared/infrastructure/native/billingService';
import { createNetInfoConnectivity } from '../../shared/infrastructure/native/connectivity';
import { NativeDateTimeInput } from '../../shared/infrastructure/native/DateTimeInput';
import { createNativeDeepLinks } from '../../shared/infrastructure/native/deepLinks';
import { createNativeExternalApps } from '../../shared/infrastructure/native/externalApps';
import { createNativeFileService } from '../../shared/infrastructure/native/fileService';
import { createNativeNotifier } from '../../shared/infrastructure/native/notifier';
import { keychainTokenStore } from '../../shared/infrastructure/native/tokenStore';
import { NativeWebPage } from '../../shared/infrastructure/native/WebPage';
import { DEVICE_STORAGE_NAME } from '../../shared/infrastructure/storageNames';
import type { AppConfig, Services } from '../../shared/ports';

export function createNativeServices(config: AppConfig): Services {
  return {
    config,
    clock: systemClock,
    fetch,
    openStorage: createAsyncStorage,
    tokenStore: keychainTokenStore,
    connectivity: createNetInfoConnectivity(config.apiUrl),
    clipboard: Clipboard,
    notifier: createNativeNotifier(createAsyncStorage(DEVICE_STORAGE_NAME)),
    billingService: createNativeBillingService(),
    appleAuth: createNativeAppleAuth(),
    externalApps: createNativeExternalApps(),
    fileService: createNativeFileService(),
    deepLinks: createNativeDeepLinks(),
    subscribeToForeground,
    getDeviceLanguages: () => getLocales().map(locale => locale.languageTag),
    setColorScheme: Appearance.setColorScheme,
    hideSplashScreen: () => BootSplash.hide({ fade: true }),
    DateTimeInput: NativeDateTimeInput,
    WebPage: NativeWebPage,
  };
}
