import {
  CachesDirectoryPath,
  downloadFile,
  mkdir,
  type DownloadResultT,
} from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';

import type { DocumentViewer } from '../deviceServices';

const DOWNLOAD_DIRECTORY = `${CachesDirectoryPath}/documents`;
const RESERVED_CHARACTERS = /[\\/:*?"<>|#%]/g;
// A file name holds 255 bytes, and a code point takes up to 4.
const MAX_NAME_CODE_POINTS = 60;

/** Android viewers and the iOS share sheet show the file name as the title. */
function createFileName(title: string): string {
  const codePoints = Array.from(title.replace(RESERVED_CHARACTERS, '-'));
  return `${codePoints.slice(0, MAX_NAME_CODE_POINTS).join('')}.pdf`;
}

function downloadPdf(url: string, path: string): Promise<DownloadResultT> {
  return new Promise((resolve, reject) => {
    downloadFile({
      fromUrl: url,
      toFile: path,
      // Keeps a second copy out of the iOS URL cache.
      cacheable: false,
      // When a connection drops, iOS calls this and leaves `promise` pending.
      resumable: () => {
        reject(new Error(`Download to path=${path} was interrupted`));
      },
    }).promise.then(resolve, reject);
  });
}

export const documentViewer: DocumentViewer = {
  async openPdf(url, title) {
    const path = `${DOWNLOAD_DIRECTORY}/${createFileName(title)}`;
    await mkdir(DOWNLOAD_DIRECTORY);
    const { statusCode } = await downloadPdf(url, path);
    if (statusCode !== 200) {
      throw new Error(
        `Download to path=${path} failed with statusCode=${String(statusCode)}`,
      );
    }
    await viewDocument({
      uri: `file://${encodeURI(path)}`,
      mimeType: 'application/pdf',
      headerTitle: title,
    });
  },
};
