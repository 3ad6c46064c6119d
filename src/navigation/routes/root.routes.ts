import type { LocalDate } from '@foilio/domain/time/localDate';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AppointmentRoutes } from './appointments.routes';
import type { ClientRoutes } from './clients.routes';
import type { DataTransferRoutes } from './dataTransfer.routes';
import type { MoneyRoutes } from './money.routes';
import type { PortfolioRoutes } from './portfolio.routes';
import type { SettingsRoutes } from './settings.routes';
import type { WorkdayRoutes } from './workday.routes';

export type TabRoutes = {
  Today: undefined;
  Clients: { filter?: 'rebookDue' } | undefined;
  Calendar: { date?: LocalDate } | undefined;
  Portfolio: undefined;
  More: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & AppointmentRoutes &
  ClientRoutes &
  DataTransferRoutes &
  MoneyRoutes &
  PortfolioRoutes &
  SettingsRoutes &
  WorkdayRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<RootRoutes>
>;

declare global {
  // React Navigation types useNavigation() through this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRoutes {}
  }
}
