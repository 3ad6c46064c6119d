import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { ClientsScreen } from '../screens/clients/ClientsScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { PortfolioScreen } from '../screens/portfolio/PortfolioScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import type { TabRoutes } from './routes/root.routes';
import { TabBar } from './TabBar';
import { useNotificationLinks } from './useNotificationLinks';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  useNotificationLinks();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Clients" getComponent={() => ClientsScreen} />
      <Tab.Screen name="Calendar" getComponent={() => CalendarScreen} />
      <Tab.Screen name="Portfolio" getComponent={() => PortfolioScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
}
