import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import type { ImageEditor } from '../image_editor';
import type { Photo } from '../photo_picker';

const JPEG_QUALITY = 0.85;
/** About 200 dpi on an A4 page, which keeps handwriting legible. */
const MAXIMUM_SIDE_PIXELS = 2400;

async function saveAsJpeg(context: ImageManipulatorContext): Promise<Photo> {
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  // The garbage collector does not see the size of the native bitmaps.
  context.release();
  image.release();
  return { uri, width, height };
}

/** Re-encodes as an upright JPEG of bounded size, without metadata such as the location. */
export function normalizePhoto({ uri, width, height }: Photo): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAXIMUM_SIDE_PIXELS) {
    context.resize(
      width > height ? { width: MAXIMUM_SIDE_PIXELS } : { height: MAXIMUM_SIDE_PIXELS },
    );
  }
  return saveAsJpeg(context);
}

export const expoImageEditor: ImageEditor = {
  crop: (uri, rectangle) => saveAsJpeg(ImageManipulator.manipulate(uri).crop(rectangle)),
  rotate: (uri, degrees) => saveAsJpeg(ImageManipulator.manipulate(uri).rotate(degrees)),
};
