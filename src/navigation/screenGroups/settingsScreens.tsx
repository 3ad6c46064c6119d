import { BusinessProfileScreen } from '../../screens/settings/BusinessProfileScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SyncStatusScreen } from '../../screens/settings/SyncStatusScreen';
import { ThemeScreen } from '../../screens/settings/ThemeScreen';
import { UpsellScreen } from '../../screens/settings/UpsellScreen';
import { FORM_OPTIONS, RootStack } from '../RootStack';

export const settingsScreens = (
  <>
    <RootStack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <RootStack.Screen
      name="BusinessProfile"
      getComponent={() => BusinessProfileScreen}
      options={FORM_OPTIONS}
    />
    <RootStack.Screen name="Theme" getComponent={() => ThemeScreen} />
    <RootStack.Screen name="SyncStatus" getComponent={() => SyncStatusScreen} />
    <RootStack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
    <RootStack.Screen name="Upsell" getComponent={() => UpsellScreen} options={FORM_OPTIONS} />
  </>
);
