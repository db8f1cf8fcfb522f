import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../shared/context';
import {
  Button,
  EmptyState,
  Screen,
  ScreenContent,
  ThemeProvider,
} from '../../shared/ui';

function ErrorScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ThemeProvider appearance="system">
      <Screen>
        <ScreenContent>
          <EmptyState
            icon={TriangleAlert}
            tone="warning"
            title={t('common.crash.title')}
            message={t('common.crash.message')}
          >
            <Button
              label={t('common.crash.restart')}
              onPress={resetErrorBoundary}
            />
          </EmptyState>
        </ScreenContent>
      </Screen>
    </ThemeProvider>
  );
}

export function AppErrorBoundary({ children }: PropsWithChildren) {
  const { hideSplashScreen } = useServices();
  return (
    <ErrorBoundary FallbackComponent={ErrorScreen} onError={hideSplashScreen}>
      {children}
    </ErrorBoundary>
  );
}
