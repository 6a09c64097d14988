import * as ImagePicker from 'expo-image-picker';

import type { Photo, PhotoPicker, PhotoPickResult } from '../photo_picker';
import { normalizePhoto } from './expo_image_editor';

async function convertResult(result: ImagePicker.ImagePickerResult): Promise<PhotoPickResult> {
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  // Sequential, so that one full-size bitmap is in memory at a time.
  const photos: Photo[] = [];
  for (const asset of result.assets) {
    photos.push(await normalizePhoto(asset));
  }
  return { status: 'picked', photos };
}

/** On Android 9 and earlier, `launchCameraAsync` also asks for storage and rejects if it is refused. */
function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

export const expoPhotoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) {
      return { status: 'denied' };
    }
    try {
      return await convertResult(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    } catch (error) {
      if (isPermissionError(error)) {
        return { status: 'denied' };
      }
      throw error;
    }
  },

  // The system's photo picker runs out of process and needs no permission.
  async pickFromLibrary(maximumCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maximumCount > 1,
      selectionLimit: maximumCount,
      orderedSelection: true,
    });
    return convertResult(result);
  },
};
