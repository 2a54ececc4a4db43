import { stat } from '@dr.pogodin/react-native-fs';

import type { PickedFile } from '../deviceServices';

/** The value that React Native's `FormData` streams from disk. */
interface FilePart {
  /** A percent-encoded `file://` URI. */
  uri: string;
  name: string;
  type: string;
}

export async function readPickedFile(filePart: FilePart): Promise<PickedFile> {
  // `stat` removes the scheme but does not decode the path.
  const { size } = await stat(decodeURIComponent(filePart.uri));
  return {
    uri: filePart.uri,
    name: filePart.name,
    sizeBytes: size,
    appendToForm(form) {
      form.append('file', filePart);
    },
  };
}
