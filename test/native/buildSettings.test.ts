import Config from 'react-native-config';

import { readBuildSettings } from '../../src/services/native/buildSettings';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Config.API_URL = 'https://api.example.com';
  Config.SUPPORT_EMAIL = 'support@example.com';
});

test('returns the configured values', () => {
  expect(readBuildSettings()).toEqual({
    apiUrl: 'https://api.example.com',
    supportEmail: 'support@example.com',
  });
});

test('removes a trailing slash from API_URL', () => {
  Config.API_URL = 'https://api.example.com/';

  expect(readBuildSettings().apiUrl).toBe('https://api.example.com');
});

test.each([
  ['API_URL', undefined],
  ['API_URL', 'http://api.example.com'],
  ['SUPPORT_EMAIL', undefined],
])('throws when %s is %p', (key, value) => {
  Config[key] = value;

  expect(readBuildSettings).toThrow(key);
});
