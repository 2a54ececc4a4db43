import Config from 'react-native-config';

import type { Services } from '../services';

/** Reads the values that the native build compiled in from `.env.app`. */
export function readBuildSettings(): Pick<Services, 'apiUrl' | 'supportEmail'> {
  const { API_URL: apiUrl = '', SUPPORT_EMAIL: supportEmail = '' } = Config;
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`API_URL="${apiUrl}" in .env.app is not an https URL`);
  }
  if (!supportEmail.includes('@')) {
    throw new Error(
      `SUPPORT_EMAIL="${supportEmail}" in .env.app is not an e-mail address`,
    );
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), supportEmail };
}
