import NetInfo from '@react-native-community/netinfo';
import { createNetInfoConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

function emitNetworkState(isConnected, isInternetReachable) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected, isInternetReachable });
}

describe('createNetInfoConnectivity', () => {
  let connectivity;
  beforeEach(() => {
    connectivity = createNetInfoConnectivity('https://api.example.org');
  });

  it("checks reachability against Giebel's own server", () => {
    expect(NetInfo.configure).toHaveBeenLastCalledWith({
      reachabilityUrl: 'https://api.example.org/health/reachability',
    });
  });

  it.each([
    [true, true, true],
    [true, null, true],
    [null, null, true],
    [true, false, false],
    [false, null, false],
  ])(
    'maps isConnected %s and isInternetReachable %s to isOnline %s',
    (isConnected, isInternetReachable, expected) => {
      emitNetworkState(isConnected, isInternetReachable);

      expect(connectivity.isOnline()).toBe(expected);
    },
  );

  it('notifies a subscriber only when isOnline changes', () => {
    const listener = jest.fn();
    connectivity.subscribe(listener);

    emitNetworkState(true, true);
    emitNetworkState(true, false);
    emitNetworkState(false, false);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
