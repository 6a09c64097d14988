import type { Photo } from './photo_picker';

/** Whole pixels of the source photo, from its top left corner. */
interface CropRectangle {
  originX: number;
  originY: number;
  width: number;
  height: number;
}

/** Each operation returns a new temporary JPEG and leaves the source unchanged. */
export interface ImageEditor {
  crop(uri: string, rectangle: CropRectangle): Promise<Photo>;
  /** Rotates clockwise. */
  rotate(uri: string, degrees: 90 | 180 | 270): Promise<Photo>;
}
