import { RADAR_RADII_KM } from '@kievit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { RadarSettings } from './useRadarSettings';

/** The next step to offer when the radar has no items. */
export function useEmptyAction(settings: RadarSettings): { label: string; onPress: () => void } {
  const { t } = useTranslation('radar');
  const { mode, filter, radiusKm } = settings;
  if (filter === 'wish' || mode === 'nationwide') {
    return { label: t('empty.chooseWishes'), onPress: () => router.navigate('/species') };
  }
  if (filter !== 'all') return { label: t('empty.showAll'), onPress: () => settings.toggleChip('all') };

  const widerRadiusKm = RADAR_RADII_KM.find((candidate) => candidate > radiusKm);
  if (!widerRadiusKm)
    return { label: t('empty.goNationwide'), onPress: () => settings.setMode('nationwide') };
  return {
    label: t('empty.widen', { radiusKm: widerRadiusKm }),
    onPress: () => settings.setRadiusKm(widerRadiusKm),
  };
}
