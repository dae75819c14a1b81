import { reloadAppAsync } from 'expo';
import { AppState, BackHandler } from 'react-native';
import { lifecycle } from './lifecycle';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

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

test('leaves the app on a back press, and keeps the press from the navigator', () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  lifecycle.exitOnBackPress();

  const isHandled = addBackListener.mock.calls[0][1]();

  expect({ isHandled, exitCount: exitApp.mock.calls.length }).toEqual({ isHandled: true, exitCount: 1 });
});

test('reloads the app through Expo', async () => {
  await lifecycle.reloadApp();

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
