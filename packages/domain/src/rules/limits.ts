const MEGABYTE = 1024 * 1024;

/** Every stated limit, shared by the forms and the server. */
export const LIMITS = {
  displayName: { min: 2, max: 30 },
  count: { min: 1, max: 9999 },
  noteLength: 1000,
  placeNameLength: 200,
  searchLength: 100,
  commentLength: 500,
  cupName: { min: 3, max: 40 },
  cupMembers: 200,
  bodyBytes: 100_000,
  photoBytes: 15 * MEGABYTE,
  photoPixels: 50_000_000,
  /** The phone downscales a larger photo before it uploads it. */
  photoDownscaleBytes: 2 * MEGABYTE,
  photoEdge: 2048,
  importRows: 50_000,
  importBytes: 50 * MEGABYTE,
  radarItems: 500,
  /** The highest `sightingCount` of a list entry. It means this many or more. */
  countedSightings: 10,
} as const;
