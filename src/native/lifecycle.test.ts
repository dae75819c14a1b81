import { AppState } from 'react-native';
import { lifecycle } from './lifecycle';

const addEventListener = jest.mocked(AppState.addEventListener);

beforeEach(() => jest.clearAllMocks());

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
] as const)('reports the status %s as %s', (status, expectedState) => {
  AppState.currentState = status;

  expect(lifecycle.getState()).toBe(expectedState);
});

test('forwards a state change', () => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  addEventListener.mock.calls[0][1]('background');

  expect(listener).toHaveBeenCalledWith('background');
});

test('removes the subscription on unsubscribe', () => {
  lifecycle.subscribe(jest.fn())();

  expect(addEventListener.mock.results[0].value.remove).toHaveBeenCalled();
});
