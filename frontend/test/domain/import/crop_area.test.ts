import { convertToPixels, fitSize, FULL_AREA, moveCorner } from '@/domain/import/crop_area';

describe('crop area', () => {
  it('moves only the two edges of the dragged corner', () => {
    expect(moveCorner(FULL_AREA, 'topRight', -0.25, 0.5)).toEqual({
      left: 0,
      top: 0.5,
      right: 0.75,
      bottom: 1,
    });
  });

  it('keeps a corner inside the photo', () => {
    expect(moveCorner(FULL_AREA, 'topLeft', -1, -1)).toEqual(FULL_AREA);
  });

  it('stops a corner before the opposite edges', () => {
    expect(moveCorner(FULL_AREA, 'bottomRight', -2, -2)).toMatchObject({
      right: 0.15,
      bottom: 0.15,
    });
  });

  it('rounds to pixels without leaving the photo', () => {
    const area = { ...FULL_AREA, left: 0.5, top: 0.5 };

    expect(convertToPixels(area, { width: 101, height: 51 })).toEqual({
      originX: 51,
      originY: 26,
      width: 50,
      height: 25,
    });
  });

  it('fits a wide photo to the width of its bounds', () => {
    expect(fitSize({ width: 400, height: 100 }, { width: 200, height: 200 })).toEqual({
      width: 200,
      height: 50,
    });
  });
});
