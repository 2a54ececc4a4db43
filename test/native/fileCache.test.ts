import { unlink } from '@dr.pogodin/react-native-fs';

import { fileCache } from '../../src/services/native/fileCache';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  TemporaryDirectoryPath: '/temporary',
  readDir: (directory: string) =>
    Promise.resolve([{ path: `${directory}/entry` }]),
  unlink: jest.fn(() => Promise.resolve()),
}));

test('clearFiles deletes the entries of both directories', async () => {
  await fileCache.clearFiles();

  expect(jest.mocked(unlink).mock.calls).toEqual([
    ['/cache/entry'],
    ['/temporary/entry'],
  ]);
});

test('clearFiles logs an entry that cannot be deleted, and resolves', async () => {
  const warningLog = jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(unlink).mockRejectedValueOnce(new Error('EPERM'));

  await fileCache.clearFiles();

  expect(warningLog).toHaveBeenCalledWith(
    'Cannot delete path=/cache/entry',
    new Error('EPERM'),
  );
});
