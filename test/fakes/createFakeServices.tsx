import { EventEmitter } from 'node:events';
import moment from 'moment';
import { TextInput } from 'react-native';
import { createDevConfig } from '../../dev/config';
import type {
  DateTimeInputProps,
  Services,
  StoredTokens,
} from '../../src/shared/ports';
import { createFakeAppleAuth } from './fakeAppleAuth';
import { createFakeBillingService } from './fakeBillingService';
import { createFakeClock } from './fakeClock';
import { createFakeDeepLinks } from './fakeDeepLinks';
import { createFakeExternalApps } from './fakeExternalApps';
import { createFakeFileService } from './fakeFileService';
import { createFakeNotifier } from './fakeNotifier';
import { FakeWebPage } from './FakeWebPage';
import { createMemoryStorage } from './memoryStorage';

/** Takes a whole local timestamp, such as 2027-01-08T18:00, in either mode. */
function FakeDateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  return (
    <TextInput
      aria-label={label}
      value={moment(value).format('YYYY-MM-DDTHH:mm')}
      onChangeText={text => onChange(new Date(text))}
    />
  );
}

/** Returns the services of one device, with controls for its clock, network and lifecycle. */
export function createFakeServices(apiUrl: string) {
  const events = new EventEmitter().setMaxListeners(Infinity);
  const storages: Record<string, ReturnType<typeof createMemoryStorage>> = {};
  let tokens: StoredTokens | null = null;
  let clipboardText = '';
  let isOnline = true;

  function subscribeToEvent(eventName: string, listener: () => void) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  const services = {
    config: createDevConfig(apiUrl),
    clock: createFakeClock(),
    fetch: (url, options) => fetch(url, options),
    openStorage: name => (storages[name] ??= createMemoryStorage()),
    tokenStore: {
      loadTokens: async () => tokens,
      saveTokens: async newTokens => void (tokens = newTokens),
      clearTokens: async () => void (tokens = null),
    },
    connectivity: {
      isOnline: () => isOnline,
      subscribe: listener => subscribeToEvent('connectivity', listener),
    },
    clipboard: {
      getString: async () => clipboardText,
      setString: text => void (clipboardText = text),
    },
    notifier: createFakeNotifier(),
    billingService: createFakeBillingService(),
    appleAuth: createFakeAppleAuth(),
    externalApps: createFakeExternalApps(),
    fileService: createFakeFileService(),
    deepLinks: createFakeDeepLinks(),
    subscribeToForeground: listener => subscribeToEvent('foreground', listener),
    getDeviceLanguages: () => ['en-GB'],
    setColorScheme: () => undefined,
    hideSplashScreen: () => Promise.resolve(),
    DateTimeInput: FakeDateTimeInput,
    WebPage: FakeWebPage,
  } satisfies Services;

  return {
    ...services,
    emitForeground: () => void events.emit('foreground'),
    emitConnectivity(isNowOnline: boolean) {
      isOnline = isNowOnline;
      events.emit('connectivity');
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
