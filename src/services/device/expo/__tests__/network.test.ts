import { getNetworkStateAsync } from 'expo-network';

import { expoNetwork } from '../network';

jest.mock('expo-network');

it.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('converts the network state %j to %s', async (state, expectedResult) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await expoNetwork.checkConnection()).toBe(expectedResult);
});
