import { randomInt } from 'node:crypto';
import sharp from 'sharp';

/** A plain picture of a colour of its own, since the server takes equal bytes for one photo. */
export const plainPicture = (width = 80, height = 60) =>
  sharp({
    create: {
      width,
      height,
      channels: 3,
      background: { r: randomInt(256), g: randomInt(256), b: randomInt(256) },
    },
  });

export const jpeg = (width?: number, height?: number) => plainPicture(width, height).jpeg().toBuffer();
