import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/adapters/document_picker';
import { expoPhotoPicker } from '@/adapters/expo/expo_photo_picker';
import type { PhotoPicker } from '@/adapters/photo_picker';

import { requestPermission } from './preview_settings';

/** Expo's picker opens a file input in a browser; this adds permissions that can be denied. */
export const browserPhotoPicker: PhotoPicker = {
  takePhoto: async () =>
    requestPermission('cameraPermission') === 'granted'
      ? expoPhotoPicker.pickFromLibrary(1)
      : { status: 'denied' },
  pickFromLibrary: async (maximumCount) =>
    requestPermission('photosPermission') === 'granted'
      ? expoPhotoPicker.pickFromLibrary(maximumCount)
      : { status: 'denied' },
};

export const browserDocumentPicker: DocumentPicker = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
