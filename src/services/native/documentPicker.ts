import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '../deviceServices';
import { readPickedFile } from './readPickedFile';

// A provider's display name can be missing, or invalid as a file name.
const LOCAL_FILE_NAME = 'document.pdf';

async function selectPdf(): Promise<DocumentPickerResponse | null> {
  try {
    const [selection] = await pick({ type: types.pdf });
    return selection;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
}

/** Access to `sourceUri` (`content://` on Android) can expire before a retry. */
async function copyToCache(sourceUri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri: sourceUri, fileName: LOCAL_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy sourceUri=${sourceUri}: ${copy.copyError}`);
  }
  return copy.localUri;
}

export const documentPicker: DocumentPicker = {
  async pickPdf() {
    const selection = await selectPdf();
    if (selection === null) {
      return null;
    }
    return readPickedFile({
      uri: await copyToCache(selection.uri),
      name: selection.name ?? LOCAL_FILE_NAME,
      type: 'application/pdf',
    });
  },
};
