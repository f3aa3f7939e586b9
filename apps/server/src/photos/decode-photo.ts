import { LIMITS } from '@kievit/domain';
import sharp, { type Sharp } from 'sharp';
import { invalid, tooLarge } from '../http/refusal.ts';

/** To sharp, AVIF is a kind of `heif`. */
const PHOTO_FORMATS = new Set(['jpeg', 'png', 'webp', 'heif']);

function refuseUnreadable(): never {
  throw invalid('photo_unreadable', 'This is not a whole JPEG, PNG, WebP or AVIF picture.');
}

/** Decodes an upload to bare, upright sRGB pixels at most `edge` long, which leaves all metadata behind. */
export async function decodePhoto(bytes: Uint8Array, edge: number): Promise<Sharp> {
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuseUnreadable);
  if (!PHOTO_FORMATS.has(format)) refuseUnreadable();
  if (width * height > LIMITS.photoPixels) {
    throw tooLarge('photo_too_large', `A photo may have at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  // Many phone cameras write harmless faults that only raise a warning.
  const { data, info } = await sharp(bytes, { failOn: 'error', autoOrient: true })
    .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}
