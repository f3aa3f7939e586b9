import type { LatLng } from '@kievit/domain';
export function LocationPickerSheet(_props: {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  initialPosition: LatLng | null;
  onPick: (location: LatLng & { placeName: string | null }) => void;
}) {
  return null;
}
