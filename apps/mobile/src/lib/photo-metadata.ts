import { fromAmsterdam, latitudeSchema, longitudeSchema, type LatLng } from '@kievit/domain';
import { z } from 'zod';

export interface PhotoMetadata {
  takenAt?: string;
  position?: LatLng;
}

type Exif = Record<string, unknown>;

// Hermes's Date.parse accepts month 13 and hour 28, so it cannot validate a timestamp.
const localDateTimeSchema = z.iso.datetime({ local: true });

function parseTakenAt({ DateTimeOriginal: stamp, OffsetTimeOriginal: offset }: Exif): string | undefined {
  const match = /^([12]\d{3}):(\d\d):(\d\d) (\d\d):(\d\d):(\d\d)/.exec(String(stamp));
  if (!match) return undefined;
  const local = match[0].replace(/:(\d\d):(\d\d) /, '-$1-$2T');
  if (!localDateTimeSchema.safeParse(local).success) return undefined;
  if (typeof offset === 'string' && /^[+-][01]\d:[0-5]\d$/.test(offset))
    return new Date(local + offset).toISOString();
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0] = match.slice(1).map(Number);
  return fromAmsterdam({ year, month, day, hour, minute, second }).toISOString();
}

function positionOf(exif: Exif): LatLng | undefined {
  const [lat, lng] = [
    latitudeSchema.safeParse(exif.GPSLatitude).data,
    longitudeSchema.safeParse(exif.GPSLongitude).data,
  ];
  // Android writes zeros where it withholds the position.
  if (!lat || !lng) return undefined;
  // iOS gives a size and a hemisphere, Android a signed number.
  return {
    lat: exif.GPSLatitudeRef === 'S' ? -Math.abs(lat) : lat,
    lng: exif.GPSLongitudeRef === 'W' ? -Math.abs(lng) : lng,
  };
}

/** When and where a photo was taken, from the EXIF tags as the image picker hands them over. */
export const readPhotoMetadata = (exif: Exif): PhotoMetadata => ({
  takenAt: parseTakenAt(exif),
  position: positionOf(exif),
});
