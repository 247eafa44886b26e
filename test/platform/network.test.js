import { addNetworkStateListener } from 'expo-network';
import { network } from '../../src/platform/network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI_STATE = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const OFFLINE_STATE = { type: 'NONE', isConnected: false, isInternetReachable: false };

/** Emits a copy of each state, as the native module does, and returns the values that a subscriber receives. */
function collectNotifications(states) {
  const values = [];
  network.subscribe((isOnline) => values.push(isOnline));
  const [emitState] = addNetworkStateListener.mock.lastCall;
  states.forEach((state) => emitState({ ...state }));
  return values;
}

test('a repeated network state notifies once', () => {
  expect(collectNotifications([WIFI_STATE, WIFI_STATE, WIFI_STATE])).toEqual([true]);
});

test('a disconnection and a reconnection each notify', () => {
  expect(collectNotifications([WIFI_STATE, OFFLINE_STATE, WIFI_STATE])).toEqual([true, false, true]);
});

test('a connected network notifies again when it reaches the internet', () => {
  expect(collectNotifications([{ ...WIFI_STATE, isInternetReachable: false }, WIFI_STATE])).toEqual([true, true]);
});
