import type { LatLng } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui';
import { i18n } from '@/locales';
import { askLocationPermission, useLocation } from '@/services/location';
import { showToast } from '@/stores/overlays';

/** Returns the latest fix. Without one it returns null, after requesting the permission or showing a toast. */
export async function requestPosition(): Promise<LatLng | null> {
  const { permission, fix } = useLocation.getState();
  if (fix) return { lat: fix.lat, lng: fix.lng };
  if (permission === 'granted') showToast({ text: i18n.t('map:noFix'), tone: 'error' });
  else await askLocationPermission();
  return null;
}

interface LocateButtonProps {
  onLocate: (position: LatLng) => void;
  style?: StyleProp<ViewStyle>;
}

export function LocateButton({ onLocate, style }: LocateButtonProps) {
  const { t } = useTranslation('map');
  const hasFix = useLocation(({ fix }) => fix !== null);

  async function handlePress() {
    const position = await requestPosition();
    if (position) onLocate(position);
  }

  return (
    <IconButton
      icon="locate"
      look="floating"
      size={44}
      color={hasFix ? 'azureText' : 'quiet'}
      label={t('locate')}
      onPress={handlePress}
      style={style}
    />
  );
}
