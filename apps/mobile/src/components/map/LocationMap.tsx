import type { LatLng } from '@kievit/domain';
export function LocationMap(_props: {
  position: LatLng;
  rounded?: boolean;
  speciesId: string;
  placeName?: string | null;
}) {
  return null;
}
