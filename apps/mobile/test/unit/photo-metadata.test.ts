import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readPhotoMetadata } from '@/lib/photo-metadata';

describe('takenAt', () => {
  it.each([
    ['2026:05:03 08:12:30', '2026-05-03T06:12:30.000Z'],
    ['2026:01:03 08:12:30', '2026-01-03T07:12:30.000Z'],
  ])('reads %s without an offset as Amsterdam time', (DateTimeOriginal, expected) => {
    expect(readPhotoMetadata({ DateTimeOriginal }).takenAt).toBe(expected);
  });

  it('applies OffsetTimeOriginal', () => {
    const exif = { DateTimeOriginal: '2026:05:03 08:12:30', OffsetTimeOriginal: '-05:00' };
    expect(readPhotoMetadata(exif).takenAt).toBe('2026-05-03T13:12:30.000Z');
  });

  it.each([undefined, '', '0000:00:00 00:00:00', '2026:13:40 08:12:30'])('ignores %j', (DateTimeOriginal) => {
    expect(readPhotoMetadata({ DateTimeOriginal }).takenAt).toBeUndefined();
  });
});

describe('position', () => {
  it.each([
    ['unsigned values from iOS', 33.9, 70.6],
    ['signed values from Android', -33.9, -70.6],
  ])('applies the hemisphere to %s', (_description, GPSLatitude, GPSLongitude) => {
    const exif = { GPSLatitude, GPSLongitude, GPSLatitudeRef: 'S', GPSLongitudeRef: 'W' };
    expect(readPhotoMetadata(exif).position).toEqual({ lat: -33.9, lng: -70.6 });
  });

  it.each([
    [0, 0],
    [91, 5],
    [52, undefined],
  ])('ignores latitude %s with longitude %s', (GPSLatitude, GPSLongitude) => {
    expect(readPhotoMetadata({ GPSLatitude, GPSLongitude }).position).toBeUndefined();
  });
});

it('never throws on malformed tags', () => {
  const exif = fc.record({
    DateTimeOriginal: fc.stringMatching(/^20\d\d:[01]\d:[0-3]\d [0-2]\d:[0-6]\d:[0-6]\d$/),
    OffsetTimeOriginal: fc.stringMatching(/^[+-][0-2]\d:[0-6]\d$/),
    GPSLatitude: fc.jsonValue(),
    GPSLongitude: fc.jsonValue(),
  });
  fc.assert(
    fc.property(exif, (tags) => {
      expect(() => readPhotoMetadata(tags)).not.toThrow();
    }),
  );
});
