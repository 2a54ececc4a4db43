import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStore } from '../deviceServices';

const KEYCHAIN_SERVICE = 'uk.co.fanlight.app.session';
const KEYCHAIN_USERNAME = 'session';
const TOKEN_WRITTEN_KEY = 'tokenWritten';

// The iOS keychain outlives an uninstall and this database does not, so a token
// without TOKEN_WRITTEN_KEY belongs to an earlier installation.
const installationStorage = createAsyncStorage('installation');

async function readToken(): Promise<string | null> {
  if ((await installationStorage.getItem(TOKEN_WRITTEN_KEY)) === null) {
    await clearToken();
    return null;
  }
  const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
  return credentials ? credentials.password : null;
}

async function writeToken(token: string): Promise<void> {
  const result = await setGenericPassword(KEYCHAIN_USERNAME, token, {
    service: KEYCHAIN_SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!result) {
    throw new Error(`Keychain write failed for service=${KEYCHAIN_SERVICE}`);
  }
  await installationStorage.setItem(TOKEN_WRITTEN_KEY, 'true');
}

async function clearToken(): Promise<void> {
  await resetGenericPassword({ service: KEYCHAIN_SERVICE });
}

export const tokenStore: TokenStore = { readToken, writeToken, clearToken };
