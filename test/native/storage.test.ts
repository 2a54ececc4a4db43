import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { storage } from '../../src/services/native/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest'),
);

// Renaming the database would lose the drafts on every installed phone.
test('reads from the database named fanlight', async () => {
  await createAsyncStorage('fanlight').setItem('draft', 'Alder Road');

  expect(await storage.getItem('draft')).toBe('Alder Road');
});
