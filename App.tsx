import { AppRoot } from './src/app/AppRoot';
import { AppErrorBoundary } from './src/app/providers/AppErrorBoundary';
import { PlatformProviders } from './src/app/providers/PlatformProviders';
import type { Services } from './src/shared/ports';

export function App({ services }: { services: Services }) {
  return (
    <PlatformProviders services={services}>
      <AppErrorBoundary>
        <AppRoot />
      </AppErrorBoundary>
    </PlatformProviders>
  );
}
