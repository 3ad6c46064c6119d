import { useEffect } from 'react';
import { useDevice } from '../core/device/DeviceServices';
import { loadCredentials } from '../features/account/credentials';
import { RootNavigator } from '../navigation/RootNavigator';
import { ThemedNavigationContainer } from '../navigation/ThemedNavigationContainer';
import { useAccountStore } from '../stores/account.store';
import { AccountTasks } from './AccountTasks';
import { SessionProvider } from './SessionProvider';
import { StylistProvider } from './StylistProvider';

export function AccountGate() {
  const device = useDevice();
  const account = useAccountStore(state => state.account);
  useEffect(() => void loadCredentials(device), [device]);

  if (account.status !== 'signedIn' || !account.credentials.stylist) return null;
  const { token, stylist } = account.credentials;
  return (
    <SessionProvider key={token} token={token} stylist={stylist}>
      <StylistProvider>
        <AccountTasks />
        <ThemedNavigationContainer>
          <RootNavigator />
        </ThemedNavigationContainer>
      </StylistProvider>
    </SessionProvider>
  );
}
