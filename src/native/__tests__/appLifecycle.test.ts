import { AppState } from 'react-native';
import { appLifecycle } from '../appLifecycle';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the state %s as %s', (currentState, expectedStatus) => {
  AppState.currentState = currentState;
  expect(appLifecycle.getStatus()).toBe(expectedStatus);
});

test('reports a change', () => {
  const listener = jest.fn();
  AppState.addEventListener.mockImplementationOnce((_name, emit) => emit('background'));
  appLifecycle.subscribe(listener);
  expect(listener).toHaveBeenCalledWith('background');
});

test('removes the listener on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  appLifecycle.subscribe(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
