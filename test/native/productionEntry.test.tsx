import assert from 'node:assert';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
}));
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  default: {
    cancelAllNotifications: jest.fn(),
    getInitialNotification: () => Promise.resolve(null),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual<object>(
    '@react-native-community/netinfo/jest/netinfo-mock',
  ),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@react-native-documents/viewer', () => ({}));
jest.mock('react-native-config', () => ({
  API_URL: 'https://api.fanlight.invalid',
  SUPPORT_EMAIL: 'support@fanlight.invalid',
}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({ resetGenericPassword: jest.fn() }));

function loadRegisteredComponent() {
  const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const registration = registerSpy.mock.calls.find(
    ([appName]) => appName === 'Fanlight',
  );
  assert(
    registration,
    'index.js registered no component with appName=Fanlight',
  );
  const [, getComponent] = registration;
  return getComponent();
}

// Loaded outside the test, so that transforming the app does not count
// towards its timeout.
const ProductionApp = loadRegisteredComponent();

test('a fresh installation opens on the Welcome screen', async () => {
  render(<ProductionApp />);

  expect(
    await screen.findByRole('button', { name: 'Create a free account' }),
  ).toBeOnTheScreen();
});
