import { getPeriod } from '@foilio/domain/money/period';
import { screen } from '@testing-library/react-native';
import { TEST_DATE } from '../../../test/support/appointmentFixtures';
import {
  getTabNavigation,
  listUnlabeledControls,
  openRoute,
  renderApp,
  setUpAppTest,
} from '../../../test/support/renderApp';
import {
  storeAccount,
  storeSampleAccount,
  type SampleIds,
} from '../../../test/support/sampleAccount';

/** The routes that open without parameters. */
const PLAIN_ROUTES = [
  ...['Today', 'Clients', 'Calendar', 'Portfolio', 'More'],
  ...['ClientEdit', 'VisitLog', 'ClientImport', 'DataExport', 'AppointmentEdit'],
  ...['BookingRequests', 'Services', 'ServiceEdit', 'StarterServices', 'WorkingHours'],
  ...['TimeOffEdit', 'MessageTemplate', 'Reminders'],
  ...['PostEdit', 'PortfolioMetrics', 'ShareLink', 'Studio', 'Lookbook'],
  ...['Money', 'PaymentEdit', 'ExpenseEdit', 'ChairRent', 'RentRateEdit', 'AnnualStatement'],
  ...['Supplies', 'SupplyPresets', 'SupplyEdit', 'ReorderList'],
  ...['Settings', 'BusinessProfile', 'Theme', 'SyncStatus', 'DeleteAccount'],
];

const PARAMETERIZED_ROUTES: Record<string, (ids: SampleIds) => object> = {
  ClientCard: ({ clientId }) => ({ clientId }),
  ClientEdit: ({ clientId }) => ({ clientId }),
  FormulaEdit: ({ clientId, formulaId }) => ({ clientId, formulaId }),
  VisitLog: ({ visitId }) => ({ visitId }),
  VisitHistory: ({ clientId }) => ({ clientId }),
  AppointmentDetail: ({ appointmentId }) => ({ appointmentId }),
  AppointmentEdit: ({ bookingRequestId }) => ({ bookingRequestId }),
  ServiceEdit: ({ serviceId }) => ({ serviceId }),
  WorkingDayEdit: () => ({ weekday: 2 }),
  TimeOffEdit: ({ timeOffId }) => ({ timeOffId }),
  PostDetail: ({ postId }) => ({ postId }),
  PostEdit: ({ postId }) => ({ postId }),
  MoneyRecords: () => ({ period: getPeriod('year', 0, TEST_DATE, 0), line: 'activity' }),
  PaymentEdit: ({ paymentId }) => ({ paymentId }),
  ExpenseEdit: ({ expenseId }) => ({ expenseId }),
  RentRateEdit: ({ rentRateId }) => ({ rentRateId }),
  StatementPreview: () => ({ uri: 'statement.pdf', fileName: 'Statement.pdf' }),
  SupplyEdit: ({ supplyItemId }) => ({ supplyItemId }),
  Upsell: () => ({ reason: 'settings' }),
};

const context = setUpAppTest();

/** The screens below the focused one are hidden from these queries. */
function expectAccessibleScreen(): void {
  expect(screen.queryByText('This is no longer here')).toBeNull();
  expect(screen.getAllByRole('heading', { name: /\S/ })).not.toEqual([]);
  expect(listUnlabeledControls()).toEqual([]);
}

test('covers every registered route', async () => {
  await storeAccount(context.device);
  await renderApp(context.device);
  const navigation = getTabNavigation();
  const routeNames = [navigation, navigation.getParent()].flatMap(
    navigator => navigator.getState().routeNames,
  );
  expect(new Set(routeNames)).toEqual(
    new Set(['Tabs', ...PLAIN_ROUTES, ...Object.keys(PARAMETERIZED_ROUTES)]),
  );
});

test.each(PLAIN_ROUTES)('renders %s for an empty free account', async routeName => {
  await storeAccount(context.device);
  await renderApp(context.device);
  await openRoute(routeName);
  expectAccessibleScreen();
});

test.each(PLAIN_ROUTES)('renders %s for a filled Pro account', async routeName => {
  await storeSampleAccount(context.device);
  await renderApp(context.device);
  await openRoute(routeName);
  expectAccessibleScreen();
});

test.each(Object.entries(PARAMETERIZED_ROUTES))(
  'renders %s with parameters',
  async (routeName, getParams) => {
    const ids = await storeSampleAccount(context.device);
    await renderApp(context.device);
    await openRoute(routeName, getParams(ids));
    expectAccessibleScreen();
  },
);

test('renders the card of a client whose optional fields are empty', async () => {
  const { sparseClientId } = await storeSampleAccount(context.device);
  await renderApp(context.device);
  await openRoute('ClientCard', { clientId: sparseClientId });
  expectAccessibleScreen();
});
