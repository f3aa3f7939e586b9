import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { clampCropRect, fitCropFrame, MAX_CROP_SCALE, zoomTransform } from '@/lib/crop-geometry';
import { formatConfidence } from '@/lib/format-confidence';

const lengthArbitrary = fc.integer({ min: 1, max: 8000 });
const sizeArbitrary = fc.record({ width: lengthArbitrary, height: lengthArbitrary });

describe('fitCropFrame', () => {
  it("keeps an ordinary photo's aspect ratio", () => {
    expect(fitCropFrame({ width: 3000, height: 4000 }, { width: 360, height: 400 })).toEqual({
      width: 300,
      height: 400,
    });
  });

  it('limits a panorama to 3:2', () => {
    expect(fitCropFrame({ width: 8000, height: 1000 }, { width: 360, height: 400 })).toEqual({
      width: 360,
      height: 240,
    });
  });
});

describe('zoomTransform', () => {
  it('keeps the same point in the centre of the frame', () => {
    expect(zoomTransform({ scale: 2, translateX: 40, translateY: -10 }, 1.5)).toEqual({
      scale: 3,
      translateX: 60,
      translateY: -15,
    });
  });

  it('changes nothing at the maximum scale', () => {
    const transform = { scale: MAX_CROP_SCALE, translateX: 40, translateY: -10 };
    expect(zoomTransform(transform, 1.5)).toEqual(transform);
  });
});

describe('clampCropRect', () => {
  it('returns a non-empty rectangle inside the photo', () => {
    const value = fc.double({ min: -10, max: 9000, noNaN: true });
    const rectArbitrary = fc.record({ originX: value, originY: value, width: value, height: value });
    fc.assert(
      fc.property(rectArbitrary, sizeArbitrary, (rect, photo) => {
        const { originX, originY, width, height } = clampCropRect(rect, photo);
        expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
        expect(originX + width).toBeLessThanOrEqual(photo.width);
        expect(originY + height).toBeLessThanOrEqual(photo.height);
      }),
    );
  });
});

describe('formatConfidence', () => {
  it.each([
    [0.001, '<1%'],
    [0.456, '46%'],
    [0.9999, '99%'],
  ])('formats %f as %s', (confidence, expected) => {
    expect(formatConfidence(confidence)).toBe(expected);
  });
});
