/** A temporary image file; dimensions are in pixels. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export type PhotoPickResult =
  { status: 'picked'; photos: Photo[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  takePhoto(): Promise<PhotoPickResult>;
  pickFromLibrary(maximumCount: number): Promise<PhotoPickResult>;
}
