import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { NowProvider, ServicesProvider } from '../../shared/context';
import { createI18n, resolveLanguage } from '../../shared/i18n';
import type { Services } from '../../shared/ports';

function createQueryClient(): QueryClient {
  // Screens handle the offline state and offer Retry themselves.
  const options = {
    networkMode: 'always',
    retry: false,
    gcTime: Infinity,
  } as const;
  return new QueryClient({
    defaultOptions: { queries: options, mutations: options },
  });
}

export function PlatformProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  const [i18n] = useState(() =>
    createI18n(resolveLanguage(services.getDeviceLanguages())),
  );
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesProvider value={services}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <NowProvider>{children}</NowProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </I18nextProvider>
    </ServicesProvider>
  );
}
