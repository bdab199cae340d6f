import NetInfo from '@react-native-community/netinfo';
import { createDeviceConnectivity } from '@/services/device/deviceConnectivity';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const connectivity = createDeviceConnectivity('https://api.keyfolk.example');
const [configuration] = NetInfo.configure.mock.lastCall;

it('checks reachability against the health route of the API', () => {
  expect(configuration.reachabilityUrl).toBe('https://api.keyfolk.example/health');
});

it.each([
  [200, true],
  [502, false],
])('reads the health status %i as reachable=%s', async (status, isReachable) => {
  expect(await configuration.reachabilityTest({ status })).toBe(isReachable);
});

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('reads the state %j as connected=%s', (state, isConnected) => {
  const listener = jest.fn();
  connectivity.onChange(listener);

  NetInfo.addEventListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(isConnected);
});
