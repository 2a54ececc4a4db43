import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { storage } from '../../src/services/native/storage';
import { tokenStore } from '../../src/services/native/tokenStore';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => {
  let credentials: { password: string } | false = false;
  return {
    ACCESSIBLE: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
        'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
    getGenericPassword: () => Promise.resolve(credentials),
    setGenericPassword: jest.fn((_username: string, password: string) => {
      credentials = { password };
      return Promise.resolve({});
    }),
    resetGenericPassword: () => {
      credentials = false;
      return Promise.resolve(true);
    },
  };
});

async function simulateReinstall() {
  await createAsyncStorage('installation').clear();
}

afterEach(async () => {
  await simulateReinstall();
  await resetGenericPassword();
});

test('reads the token that was written', async () => {
  await tokenStore.writeToken('token-1');

  expect(await tokenStore.readToken()).toBe('token-1');
});

test('reads null after the token is cleared', async () => {
  await tokenStore.writeToken('token-1');

  await tokenStore.clearToken();

  expect(await tokenStore.readToken()).toBeNull();
});

test('reads null after a reinstall', async () => {
  await tokenStore.writeToken('token-1');

  await simulateReinstall();

  expect(await tokenStore.readToken()).toBeNull();
});

test("deletes an earlier installation's token from the keychain", async () => {
  await tokenStore.writeToken('token-1');
  await simulateReinstall();

  await tokenStore.readToken();

  expect(await getGenericPassword()).toBe(false);
});

test("writes nothing to the app's key-value storage", async () => {
  await tokenStore.writeToken('token-1');

  expect(await storage.getAllKeys()).toEqual([]);
});

test('restricts the token to this device', async () => {
  await tokenStore.writeToken('token-1');

  expect(jest.mocked(setGenericPassword).mock.lastCall?.[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain refuses the write', async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);

  await expect(tokenStore.writeToken('token-1')).rejects.toThrow(
    'Keychain write failed',
  );
});
