import { addEventListener, configure } from '@react-native-community/netinfo';
import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

function collectReports(states) {
  const reports = [];
  addEventListener.mockImplementation(emit => states.forEach(state => emit(state)));
  createConnectivity().subscribe(isOnline => reports.push(isOnline));
  return reports;
}

test('turns off the reachability requests to a third party', () => {
  createConnectivity();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('is online while connected, although reachability is false', () => {
  expect(collectReports([{ isConnected: true, isInternetReachable: false }])).toEqual([true]);
});

test('counts an unknown state as online', () => {
  expect(collectReports([{ isConnected: null }])).toEqual([true]);
});

test('reports changes only', () => {
  const states = [true, true, false, false, true].map(isConnected => ({ isConnected }));
  expect(collectReports(states)).toEqual([true, false, true]);
});
