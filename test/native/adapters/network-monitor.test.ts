import { expect, jest, test } from '@jest/globals';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { networkMonitor } from '../../../src/adapters/network-monitor.ts';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

test.each([
  [{ isConnected: false }, false],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{}, true],
])('the network state %j gives isConnected: %s', async (state, isConnected) => {
  getNetworkStateAsync.mockResolvedValue(state);

  expect(await networkMonitor.isConnected()).toBe(isConnected);
});

test('a failed read counts as connected', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('Unable to access network information'));

  expect(await networkMonitor.isConnected()).toBe(true);
});

test.each([
  { initial: false, events: [true], reconnectCount: 1 },
  { initial: true, events: [true], reconnectCount: 0 },
  { initial: true, events: [false, true, true], reconnectCount: 1 },
])(
  'isConnected: $initial followed by $events is $reconnectCount reconnects',
  async ({ initial, events, reconnectCount }) => {
    getNetworkStateAsync.mockResolvedValue({ isConnected: initial });
    const listener = jest.fn();
    networkMonitor.onReconnect(listener);
    await networkMonitor.isConnected();

    const [emitState] = addNetworkStateListener.mock.lastCall;
    for (const isConnected of events) emitState({ isConnected });

    expect(listener).toHaveBeenCalledTimes(reconnectCount);
  },
);
