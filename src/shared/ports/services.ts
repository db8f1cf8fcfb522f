import type { Clock } from '@giebel/core';
import type { ComponentType } from 'react';
import type { ColorSchemeName } from 'react-native';
import type { AppleAuth } from './appleAuth';
import type { BillingService } from './billingService';
import type { DeepLinks } from './deepLinks';
import type {
  Clipboard,
  Connectivity,
  DateTimeInputProps,
  KeyValueStorage,
  TokenStore,
} from './device';
import type { ExternalApps } from './externalApps';
import type { FileService } from './fileService';
import type { Notifier } from './notifier';
import type { WebPageProps } from './webPage';

export interface AppConfig {
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

/** Everything native-only, remote or time-dependent. An entry point hands it to App. */
export interface Services {
  config: AppConfig;
  clock: Clock;
  fetch(url: string, options: RequestInit): Promise<Response>;
  openStorage(name: string): KeyValueStorage;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  clipboard: Clipboard;
  notifier: Notifier;
  billingService: BillingService;
  appleAuth: AppleAuth;
  externalApps: ExternalApps;
  fileService: FileService;
  deepLinks: DeepLinks;
  subscribeToForeground(listener: () => void): () => void;
  /** Returns BCP 47 tags, the preferred one first. */
  getDeviceLanguages(): readonly string[];
  /** Applies to what the system draws for the app, such as pickers and the navigation bar. */
  setColorScheme(colorScheme: ColorSchemeName): void;
  hideSplashScreen(): Promise<void>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  WebPage: ComponentType<WebPageProps>;
}
