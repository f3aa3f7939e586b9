export interface Size {
  width: number;
  height: number;
}

/** In pixels of the photo. */
export interface CropRect extends Size {
  originX: number;
  originY: number;
}

/** The photo's zoom, and its offset in points from the centre of the frame. */
export interface CropTransform {
  scale: number;
  translateX: number;
  translateY: number;
}

export const MAX_CROP_SCALE = 10;
/** The model sees a square, so a frame as elongated as a panorama would lose most of the bird. */
const MAX_ASPECT_RATIO = 3 / 2;

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** The largest frame inside `bounds` with the photo's aspect ratio, so that an ordinary photo starts uncropped. */
export function fitCropFrame(photo: Size, bounds: Size): Size {
  const aspectRatio = clamp(photo.width / photo.height, 1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const width = Math.min(bounds.width, bounds.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Zooms by `factor` around the centre of the frame. */
export function zoomTransform(
  { scale, translateX, translateY }: CropTransform,
  factor: number,
): CropTransform {
  const newScale = clamp(scale * factor, 1, MAX_CROP_SCALE);
  return {
    scale: newScale,
    translateX: (translateX * newScale) / scale,
    translateY: (translateY * newScale) / scale,
  };
}

/** Rounds `rect` to whole pixels inside `photo`. Android throws on a crop that exceeds the bitmap by one pixel. */
export function clampCropRect(rect: CropRect, photo: Size): CropRect {
  const width = clamp(Math.round(rect.width), 1, photo.width);
  const height = clamp(Math.round(rect.height), 1, photo.height);
  return {
    originX: clamp(Math.round(rect.originX), 0, photo.width - width),
    originY: clamp(Math.round(rect.originY), 0, photo.height - height),
    width,
    height,
  };
}
