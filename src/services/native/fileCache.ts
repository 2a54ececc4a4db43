import {
  CachesDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

import type { FileCache } from '../deviceServices';

export const fileCache: FileCache = {
  async clearFiles() {
    // On Android the two paths are the same.
    const directories = [
      ...new Set([CachesDirectoryPath, TemporaryDirectoryPath]),
    ];
    const entries = (
      await Promise.all(directories.map(directory => readDir(directory)))
    ).flat();
    // iOS keeps entries of its own here that an app may not delete.
    await Promise.all(
      entries.map(({ path }) =>
        unlink(path).catch((error: unknown) =>
          console.warn(`Cannot delete path=${path}`, error),
        ),
      ),
    );
  },
};
