import type { LatLng } from '@kievit/domain';
export function SpotPickerSheet(_props: {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  start: LatLng | null;
  onPick: (spot: LatLng & { placeName: string | null }) => void;
}) {
  return null;
}
