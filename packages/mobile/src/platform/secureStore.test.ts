import { setUpPhone } from '../../test/nativeModules';
import type { KeyValueStore } from './types';

function setUpStore(operatingSystem: 'android' | 'ios') {
  const phone = setUpPhone(operatingSystem);
  const store: KeyValueStore = jest.requireActual('./secureStore').secureStore;
  return { ...phone, store };
}

it('clears the Keychain before the first read on iOS', async () => {
  const { store, RNEncryptedStorage } = setUpStore('ios');
  RNEncryptedStorage.getItem.mockResolvedValue('previous install');
  RNEncryptedStorage.clear.mockImplementation(async () => {
    RNEncryptedStorage.getItem.mockResolvedValue(undefined);
  });
  expect(await store.getItem('session')).toBeNull();
});

it('keeps the Keychain on a later launch', async () => {
  const firstLaunch = setUpStore('ios');
  await firstLaunch.store.getItem('session');
  const [settings] = firstLaunch.SettingsManager.setValues.mock.lastCall;
  const { store, RNEncryptedStorage, SettingsManager } = setUpStore('ios');
  SettingsManager.getConstants = () => ({ settings });
  await store.getItem('session');
  expect(RNEncryptedStorage.clear).not.toHaveBeenCalled();
});

it('repeats a first-launch clear that failed', async () => {
  const { store, RNEncryptedStorage } = setUpStore('ios');
  RNEncryptedStorage.clear.mockRejectedValueOnce(new Error('Keychain locked'));
  await expect(store.getItem('session')).rejects.toThrow('Keychain locked');
  await store.getItem('session');
  expect(RNEncryptedStorage.clear).toHaveBeenCalledTimes(2);
});

it('clears nothing on first launch on Android', async () => {
  const { store, RNEncryptedStorage } = setUpStore('android');
  await store.getItem('session');
  expect(RNEncryptedStorage.clear).not.toHaveBeenCalled();
});

it.each(['getItem', 'setItem', 'removeItem', 'clear'] as const)(
  'rejects %s when the keystore fails',
  async method => {
    const { store, RNEncryptedStorage } = setUpStore('android');
    RNEncryptedStorage[method].mockRejectedValue(new Error('Keystore failure'));
    await expect(store[method]('key', 'value')).rejects.toThrow(
      'Keystore failure'
    );
  }
);
