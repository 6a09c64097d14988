import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from '@/adapters/expo/expo_photo_picker';
import type { Photo } from '@/adapters/photo_picker';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('@/adapters/expo/expo_image_editor', () => ({
  normalizePhoto: async (photo: Photo) => ({ ...photo, uri: `${photo.uri}.jpg` }),
}));

const picker = jest.mocked(ImagePicker);

function setCameraGranted(granted: boolean) {
  picker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
  } as ImagePicker.PermissionResponse);
}

it('reports a denied camera', async () => {
  setCameraGranted(false);

  expect(await expoPhotoPicker.takePhoto()).toEqual({ status: 'denied' });
});

it('reports a refused storage permission on Android 9 as denied', async () => {
  setCameraGranted(true);
  picker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );

  expect(await expoPhotoPicker.takePhoto()).toEqual({ status: 'denied' });
});

it('reports a cancelled camera', async () => {
  setCameraGranted(true);
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.takePhoto()).toEqual({ status: 'cancelled' });
});

it('returns the normalised pages in the order they were picked', async () => {
  const assets = ['back', 'front'].map((uri) => ({ uri, width: 3, height: 4 }));
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect(await expoPhotoPicker.pickFromLibrary(5)).toMatchObject({
    status: 'picked',
    photos: [{ uri: 'back.jpg' }, { uri: 'front.jpg' }],
  });
});
