import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { SessionManager, SessionManagerProvider } from '../features/auth';
import {
  loadPreferencesStore,
  PreferencesProvider,
  usePreferences,
  useServices,
} from '../shared/context';
import { DEVICE_STORAGE_NAME } from '../shared/infrastructure';
import type { Services } from '../shared/ports';
import { ThemeProvider, ToastHost } from '../shared/ui';
import { RootNavigator } from './navigation/RootNavigator';

async function loadStoredState(services: Services, queryClient: QueryClient) {
  const sessionManager = new SessionManager(services, queryClient);
  const [preferencesStore] = await Promise.all([
    loadPreferencesStore(services.openStorage(DEVICE_STORAGE_NAME)),
    sessionManager.restoreSession(),
  ]);
  return { sessionManager, preferencesStore };
}

function ThemedApp() {
  const { appearance } = usePreferences();
  const { setColorScheme } = useServices();
  useEffect(() => {
    setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
  }, [appearance, setColorScheme]);
  return (
    <ThemeProvider appearance={appearance}>
      <RootNavigator />
      <ToastHost />
    </ThemeProvider>
  );
}

/** Renders nothing behind the splash screen until the stored state is loaded. */
export function AppRoot() {
  const services = useServices();
  const queryClient = useQueryClient();
  const { showBoundary } = useErrorBoundary();
  const [storedState, setStoredState] =
    useState<Awaited<ReturnType<typeof loadStoredState>>>();

  useEffect(() => {
    loadStoredState(services, queryClient).then(setStoredState, showBoundary);
  }, [services, queryClient, showBoundary]);

  return (
    storedState && (
      <PreferencesProvider value={storedState.preferencesStore}>
        <SessionManagerProvider value={storedState.sessionManager}>
          <ThemedApp />
        </SessionManagerProvider>
      </PreferencesProvider>
    )
  );
}
