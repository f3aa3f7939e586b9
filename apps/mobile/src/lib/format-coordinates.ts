import type { LatLng } from '@kievit/domain';

/** Decimal points in both languages, because that is the notation that navigation apps accept. */
export const formatCoordinates = ({ lat, lng }: LatLng, fractionDigits = 4) =>
  `${lat.toFixed(fractionDigits)}, ${lng.toFixed(fractionDigits)}`;
