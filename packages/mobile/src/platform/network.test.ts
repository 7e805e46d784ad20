import { flushPromises, setUpPhone } from '../../test/nativeModules';

function setUpNetwork() {
  const phone = setUpPhone('ios');
  return {
    ...jest.requireActual<typeof import('./network')>('./network'),
    emitState: (state: object) =>
      phone.emitNativeEvent('netInfo.networkStatusDidChange', state),
  };
}

afterEach(() => jest.restoreAllMocks());

it('reports the current status to a new listener', async () => {
  const listener = jest.fn();
  setUpNetwork().network.onChange(listener);
  await flushPromises();
  expect(listener).toHaveBeenLastCalledWith(true);
});

it.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: null }, true],
])('maps %j to isOnline %s', async (state, expected) => {
  const { network, emitState } = setUpNetwork();
  const listener = jest.fn();
  await flushPromises();
  network.onChange(listener);
  emitState(state);
  expect(listener).toHaveBeenLastCalledWith(expected);
});

it('sends no reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation();
  setUpNetwork().network.onChange(jest.fn());
  await flushPromises();
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('reports a change of network type once', async () => {
  const { onNetworkTypeChange, emitState } = setUpNetwork();
  const listener = jest.fn();
  onNetworkTypeChange(listener);
  await flushPromises();
  emitState({ type: 'cellular', isConnected: true });
  emitState({ type: 'cellular', isConnected: true });
  expect(listener).toHaveBeenCalledTimes(1);
});
