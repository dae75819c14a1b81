import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from './connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  refresh: jest.fn(async () => ({ isConnected: true, isInternetReachable: false })),
  addEventListener: jest.fn((listener) => listener({ isConnected: null })),
}));

test('turns the reachability request off on creation', () => {
  createConnectivity();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('reads isConnected from a fresh query and ignores reachability', async () => {
  await expect(createConnectivity().fetchIsConnected()).resolves.toBe(true);
});

test('forwards an unknown state as null', () => {
  const listener = jest.fn();

  createConnectivity().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(null);
});
