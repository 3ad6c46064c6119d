import { RootStack } from './RootStack';
import { appointmentScreens } from './screenGroups/appointmentScreens';
import { clientScreens } from './screenGroups/clientScreens';
import { dataTransferScreens } from './screenGroups/dataTransferScreens';
import { moneyScreens } from './screenGroups/moneyScreens';
import { portfolioScreens } from './screenGroups/portfolioScreens';
import { settingsScreens } from './screenGroups/settingsScreens';
import { workdayScreens } from './screenGroups/workdayScreens';
import { TabNavigator } from './TabNavigator';

const SCREEN_OPTIONS = {
  headerShown: false,
  // By default iOS 26 goes back on a swipe anywhere, which competes with the before-after slider.
  fullScreenGestureEnabled: false,
};

// Screens are registered with getComponent, so that each one's modules load on first use.
export function RootNavigator() {
  return (
    <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
      <RootStack.Screen name="Tabs" component={TabNavigator} />
      {clientScreens}
      {dataTransferScreens}
      {appointmentScreens}
      {workdayScreens}
      {portfolioScreens}
      {moneyScreens}
      {settingsScreens}
    </RootStack.Navigator>
  );
}
