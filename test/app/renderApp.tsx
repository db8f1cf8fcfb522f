import type { Account, EntityName, Settings } from '@giebel/core';
import { render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import {
  DEVICE_STORAGE_NAME,
  getUserStorageName,
  RecordStore,
} from '../../src/shared/infrastructure';
import {
  buildAccount,
  buildCreateMutations,
  buildSettings,
  type RecordLists,
} from '../factories';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import { createFakeApi } from '../fakes/fakeApi';
import { runAndSettle } from './interactions';

export interface AppOptions extends Omit<RecordLists, 'settings'> {
  account?: Partial<Account>;
  settings?: Partial<Settings>;
  isSignedOut?: boolean;
  /** Adjusts the fakes before the app starts. */
  beforeLaunch?(fakes: {
    services: FakeServices;
    api: ReturnType<typeof createFakeApi>;
  }): void;
}

export async function launchApp(services: FakeServices): Promise<void> {
  render(<App services={services} />);
  await runAndSettle();
}

/** Starts the whole App on fakes: signed in, premium and synced, at TEST_NOW, unless options differ. */
export async function renderApp({
  account: accountOverrides,
  settings,
  isSignedOut,
  beforeLaunch,
  ...records
}: AppOptions = {}) {
  const account = buildAccount(accountOverrides);
  const services = createFakeServices('http://api.test');
  const api = createFakeApi(account, services.clock);
  services.fetch = api.fetch;
  api.applyMutations(
    buildCreateMutations({
      ...records,
      settings: [buildSettings({ ...settings, id: account.id })],
    }),
  );
  if (!isSignedOut) {
    await services.tokenStore.saveTokens({
      userId: account.id,
      accessToken: 'access',
      refreshToken: 'refresh',
    });
    await services
      .openStorage(DEVICE_STORAGE_NAME)
      .setItem('account', JSON.stringify(account));
  }
  beforeLaunch?.({ services, api });
  await launchApp(services);

  const storage = services.openStorage(getUserStorageName(account.id));
  return {
    services,
    api,
    account,
    storage,
    setOnline: (isOnline: boolean) =>
      runAndSettle(() => services.emitConnectivity(isOnline)),
    /** Also applies a changed clock and starts a sync. */
    enterForeground: () => runAndSettle(services.emitForeground),
    async restartApp() {
      screen.unmount();
      await launchApp(services);
    },
    /** Returns the records as the next launch would load them. */
    async readRecords<Entity extends EntityName>(entity: Entity) {
      return (
        await RecordStore.open(storage, account.id, services.clock)
      ).listRecords(entity);
    },
  };
}
