import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDevice } from '../core/device/DeviceServices';
import { createQueryClient } from '../core/query/queryClient';
import { loadCredentials } from '../features/account/credentials';
import { LockGate } from '../features/lock/LockGate';
import { OnboardingNavigator } from '../navigation/OnboardingNavigator';
import { RootNavigator } from '../navigation/RootNavigator';
import { ThemedNavigationContainer } from '../navigation/ThemedNavigationContainer';
import { useAccountStore } from '../stores/account.store';
import { AccountTasks } from './AccountTasks';
import { SessionProvider } from './SessionProvider';
import { showMutationError } from './showMutationError';
import { StylistProvider } from './StylistProvider';

const onboardingQueryClient = createQueryClient(showMutationError);

/** Shows onboarding or the signed-in app, depending on the stored credentials. */
export function AccountGate() {
  const device = useDevice();
  const account = useAccountStore(state => state.account);
  const [loadError, setLoadError] = useState<Error>();

  useEffect(() => {
    loadCredentials(device).catch(setLoadError);
    // The store outlives this component when Android destroys the activity or the app reloads
    // after an error. The next mount is a launch, so it must not skip the lock as a new sign-in.
    return () => useAccountStore.setState(useAccountStore.getInitialState());
  }, [device]);

  if (loadError) throw loadError;
  if (account.status === 'loading') return null;
  if (account.status === 'signedOut' || !account.credentials.stylist) {
    return (
      <QueryClientProvider client={onboardingQueryClient}>
        <ThemedNavigationContainer>
          <OnboardingNavigator
            credentials={account.status === 'signedIn' ? account.credentials : undefined}
          />
        </ThemedNavigationContainer>
      </QueryClientProvider>
    );
  }

  const { token, stylist } = account.credentials;
  return (
    <SessionProvider key={token} token={token} stylist={stylist}>
      <StylistProvider>
        <AccountTasks />
        <LockGate isNewSignIn={account.isNewSignIn}>
          <ThemedNavigationContainer>
            <RootNavigator />
          </ThemedNavigationContainer>
        </LockGate>
      </StylistProvider>
    </SessionProvider>
  );
}
