import assert from 'node:assert';

import { Linking, NativeModules, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { photoPicker } from '../../src/services/native/photoPicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: () => Promise.resolve({ size: 2048 }),
}));

function setIosCameraAccess(isGranted: boolean) {
  NativeModules.CameraPermission = {
    requestAccess: () => Promise.resolve(isGranted),
  };
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [] });
  jest.mocked(launchCamera).mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.jpg', fileName: 'a.jpg' }],
  });
  setIosCameraAccess(true);
});

describe('pickPhotos', () => {
  test('returns the files in the order picked', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({
      assets: [
        { uri: 'file:///cache/b.jpg', fileName: 'kitchen.jpg' },
        { uri: 'file:///cache/a.png', fileName: 'garden.png' },
      ],
    });

    expect(await photoPicker.pickPhotos(30)).toMatchObject({
      status: 'picked',
      files: [{ name: 'kitchen.jpg' }, { name: 'garden.png' }],
    });
  });

  test('passes the selection limit to the picker', async () => {
    await photoPicker.pickPhotos(7);

    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({ selectionLimit: 7 }),
    );
  });

  test('passes the options that convert HEIC to JPEG', async () => {
    await photoPicker.pickPhotos(30);

    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({
        assetRepresentationMode: 'compatible',
        quality: 0.9,
      }),
    );
  });

  test.each([
    ['image/heic', 'image/jpeg'],
    ['image/jpg', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('uploads an asset reported as %s as %s', async (type, expectedType) => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ assets: [{ uri: 'file:///cache/a', type }] });
    const form = new FormData();
    const appendSpy = jest.spyOn(form, 'append');

    const result = await photoPicker.pickPhotos(30);
    assert(result.status === 'picked');
    result.files[0]?.appendToForm(form);

    expect(appendSpy).toHaveBeenCalledWith(
      'file',
      expect.objectContaining({ type: expectedType }),
    );
  });

  test('reports cancellation', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await photoPicker.pickPhotos(30)).toEqual({ status: 'cancelled' });
  });

  test('reports a denied permission', async () => {
    jest
      .mocked(launchImageLibrary)
      .mockResolvedValue({ errorCode: 'permission' });

    expect(await photoPicker.pickPhotos(30)).toEqual({ status: 'denied' });
  });

  test('rejects when an asset has no URI', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{}] });

    await expect(photoPicker.pickPhotos(30)).rejects.toThrow('without a uri');
  });
});

describe('takePhoto', () => {
  test('returns the photo', async () => {
    expect(await photoPicker.takePhoto()).toMatchObject({
      status: 'picked',
      files: [{ uri: 'file:///cache/a.jpg', name: 'a.jpg', sizeBytes: 2048 }],
    });
  });

  test('reports cancellation', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

    expect(await photoPicker.takePhoto()).toEqual({ status: 'cancelled' });
  });

  test('reports denied camera access on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    setIosCameraAccess(false);

    expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  });

  test('needs no permission module on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    NativeModules.CameraPermission = undefined;

    expect(await photoPicker.takePhoto()).toMatchObject({ status: 'picked' });
  });

  test('rejects when the device has no camera', async () => {
    jest
      .mocked(launchCamera)
      .mockResolvedValue({ errorCode: 'camera_unavailable' });

    await expect(photoPicker.takePhoto()).rejects.toThrow(
      'errorCode=camera_unavailable',
    );
  });
});

test("openSystemSettings opens the app's page in the system settings", async () => {
  const openSettingsSpy = jest.spyOn(Linking, 'openSettings');

  await photoPicker.openSystemSettings();

  expect(openSettingsSpy).toHaveBeenCalledTimes(1);
});
