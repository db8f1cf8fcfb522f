import { signedOutRoutes, useCurrentSession } from '../../features/auth';
import { LanguageSynchronizer } from '../../features/settings';
import { SyncProvider } from '../../features/sync';
import { UserSessionProvider } from '../../shared/context';
import { signedInRoutes } from './signedInRoutes';
import { StackNavigator } from './StackNavigator';

export function RootNavigator() {
  const session = useCurrentSession();
  if (!session) {
    return <StackNavigator routes={signedOutRoutes} />;
  }
  return (
    <UserSessionProvider value={session}>
      <LanguageSynchronizer />
      <SyncProvider>
        <StackNavigator routes={signedInRoutes} />
      </SyncProvider>
    </UserSessionProvider>
  );
}
