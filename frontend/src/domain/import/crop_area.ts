/** The edges of a crop, as fractions of the photo's width and height from its top left corner. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const CORNERS = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
} as const;

export type Corner = keyof typeof CORNERS;

export const FULL_AREA: CropArea = { left: 0, top: 0, right: 1, bottom: 1 };

const MINIMUM_FRACTION = 0.15;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Moves a corner by fractions of the photo, within the photo and clear of the opposite edges. */
export function moveCorner(
  area: CropArea,
  corner: Corner,
  deltaX: number,
  deltaY: number,
): CropArea {
  const [horizontalEdge, verticalEdge] = CORNERS[corner];
  const movedEdges: CropArea = {
    left: clamp(area.left + deltaX, 0, area.right - MINIMUM_FRACTION),
    right: clamp(area.right + deltaX, area.left + MINIMUM_FRACTION, 1),
    top: clamp(area.top + deltaY, 0, area.bottom - MINIMUM_FRACTION),
    bottom: clamp(area.bottom + deltaY, area.top + MINIMUM_FRACTION, 1),
  };
  return {
    ...area,
    [horizontalEdge]: movedEdges[horizontalEdge],
    [verticalEdge]: movedEdges[verticalEdge],
  };
}

/** Converts `area` to whole pixels that lie inside an image of `size`. */
export function convertToPixels(
  area: CropArea,
  size: Size,
): Size & { originX: number; originY: number } {
  const originX = Math.round(area.left * size.width);
  const originY = Math.round(area.top * size.height);
  return {
    originX,
    originY,
    width: Math.round(area.right * size.width) - originX,
    height: Math.round(area.bottom * size.height) - originY,
  };
}

/** Returns the largest size with the proportions of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.max(0, Math.min(bounds.width / size.width, bounds.height / size.height));
  return { width: size.width * scale, height: size.height * scale };
}
