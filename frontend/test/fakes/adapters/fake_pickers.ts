import type { DocumentPicker, PickedDocument } from '@/adapters/document_picker';
import type { ImageEditor } from '@/adapters/image_editor';
import type { Photo, PhotoPicker, PhotoPickResult } from '@/adapters/photo_picker';

import type { FakePermission } from './fake_permission';

const CAMERA_PHOTO_SIZE = { width: 1200, height: 1600 };

interface FakePhotoPicker extends PhotoPicker {
  /** Sets the result of the next pick. Without one, a pick returns one new photo. */
  queueResult(result: PhotoPickResult): void;
}

interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the file of the next pick. Without one, a pick is cancelled. */
  queueDocument(name: string, content: string | Uint8Array): void;
}

export function createFakePhotoServices(cameraPermission: FakePermission): {
  photoPicker: FakePhotoPicker;
  imageEditor: ImageEditor;
} {
  const queuedResults: PhotoPickResult[] = [];
  const photos = new Map<string, Photo>();

  function createPhoto({ width, height }: Omit<Photo, 'uri'>): Photo {
    const photo = { uri: `file:///cache/photo_${photos.size + 1}.jpg`, width, height };
    photos.set(photo.uri, photo);
    return photo;
  }

  async function pickPhotos(): Promise<PhotoPickResult> {
    return queuedResults.shift() ?? { status: 'picked', photos: [createPhoto(CAMERA_PHOTO_SIZE)] };
  }

  return {
    photoPicker: {
      queueResult: (result) => void queuedResults.push(result),
      takePhoto: async () =>
        cameraPermission.request() === 'granted' ? pickPhotos() : { status: 'denied' },
      pickFromLibrary: pickPhotos,
    },
    imageEditor: {
      crop: async (_uri, rectangle) => createPhoto(rectangle),
      async rotate(uri, degrees) {
        const { width, height } = photos.get(uri) ?? CAMERA_PHOTO_SIZE;
        return createPhoto(degrees === 180 ? { width, height } : { width: height, height: width });
      },
    },
  };
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const queuedDocuments: PickedDocument[] = [];
  return {
    queueDocument(name, content) {
      const bytes = Uint8Array.from(typeof content === 'string' ? Buffer.from(content) : content);
      queuedDocuments.push({ name, byteCount: bytes.byteLength, readBytes: async () => bytes });
    },
    pickDocument: async () => queuedDocuments.shift() ?? null,
  };
}
