import { Linking } from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type Asset,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';

import type { PhotoPicker, PickedFile, PickResult } from '../deviceServices';
import { requestCameraPermission } from './cameraPermission';
import { readPickedFile } from './readPickedFile';

// Keeps a 12-megapixel photo whole and shrinks larger ones, which can exceed
// the upload limit.
const MAX_EDGE_PIXELS = 4096;

const PHOTO_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  // Below 1, both platforms re-encode HEIC and WebP as JPEG.
  quality: 0.9,
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
};

async function readAsset({ uri, fileName, type }: Asset): Promise<PickedFile> {
  if (uri === undefined) {
    throw new Error('Image picker returned an asset without a uri');
  }
  return readPickedFile({
    uri,
    name: fileName ?? 'photo',
    // Android reports the source's type after re-encoding it as JPEG.
    type: type === 'image/png' ? 'image/png' : 'image/jpeg',
  });
}

async function readResponse({
  didCancel,
  errorCode,
  errorMessage = '',
  assets = [],
}: ImagePickerResponse): Promise<PickResult> {
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode === 'permission') {
    return { status: 'denied' };
  }
  if (errorCode !== undefined) {
    throw new Error(
      `Image picker failed with errorCode=${errorCode}, errorMessage="${errorMessage}"`,
    );
  }
  return { status: 'picked', files: await Promise.all(assets.map(readAsset)) };
}

export const photoPicker: PhotoPicker = {
  async pickPhotos(selectionLimit) {
    return readResponse(
      await launchImageLibrary({ ...PHOTO_OPTIONS, selectionLimit }),
    );
  },

  async takePhoto() {
    if (!(await requestCameraPermission())) {
      return { status: 'denied' };
    }
    return readResponse(await launchCamera(PHOTO_OPTIONS));
  },

  openSystemSettings: () => Linking.openSettings(),
};
