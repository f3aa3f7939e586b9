import type { Sharp } from 'sharp';
import { decodePhoto } from '../photos/decode-photo.ts';
import { INPUT_SIZE, type PhotoViews } from './model-shape.ts';

const DECODE_EDGE = 1024;
/** The side of the close-up, as a fraction of the photo's short side. */
const CLOSE_UP_FRACTION = 0.7;

const renderView = (image: Sharp, fit: 'fill' | 'cover') =>
  image.resize(INPUT_SIZE, INPUT_SIZE, { fit }).raw().toBuffer();

/** Throws a 400 or 413 for a file that `POST /photos` would reject too. */
export async function extractViews(bytes: Uint8Array): Promise<PhotoViews> {
  const photo = await decodePhoto(bytes, DECODE_EDGE);
  const { width, height } = await photo.metadata();
  const side = Math.round(Math.min(width, height) * CLOSE_UP_FRACTION);
  const closeUpRegion = {
    left: Math.floor((width - side) / 2),
    top: Math.floor((height - side) / 2),
    width: side,
    height: side,
  };
  return {
    full: await renderView(photo.clone(), 'fill'),
    centre: await renderView(photo.clone(), 'cover'),
    mirroredCloseUp: await renderView(photo.clone().extract(closeUpRegion).flop(), 'fill'),
  };
}
