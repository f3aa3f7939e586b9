import type { LatLng } from '@kievit/domain';
import { Linking, Platform } from 'react-native';
import { i18n } from '@/locales';
import { showToast } from '@/stores/overlays';

/** Opens `destination` in Apple Maps, or on Android in the maps app that the user prefers. */
export async function openDirections(destination: LatLng): Promise<void> {
  const coordinates = `${destination.lat},${destination.lng}`;
  const url =
    Platform.OS === 'android'
      ? `geo:${coordinates}?q=${coordinates}`
      : `https://maps.apple.com/?daddr=${coordinates}`;
  try {
    await Linking.openURL(url);
  } catch {
    showToast({ text: i18n.t('map:noMapsApp'), tone: 'error' });
  }
}
