import { amsterdamDay } from '@kievit/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { askLocationPermission } from '@/services/location';
import { colors, shadows, space } from '@/theme';
import { useEmptyAction } from './useEmptyAction';
import type { RadarData } from './useRadarData';
import type { RadarSettings } from './useRadarSettings';

export function LocationBanner({
  settings,
  onChoosePlace,
}: {
  settings: RadarSettings;
  onChoosePlace: () => void;
}) {
  const { t } = useTranslation('radar');
  const { place, locationStatus, mode } = settings;
  if (place) return null;
  if (locationStatus === 'denied') {
    const action = { label: t('banner.allow'), onPress: askLocationPermission };
    return <Banner icon="pin" text={t('banner.denied')} action={action} style={styles.banner} />;
  }
  if (locationStatus === 'timedOut' && mode === 'nearby') {
    const action = { label: t('place.choose'), onPress: onChoosePlace };
    return <Banner icon="locate" text={t('banner.noFix')} action={action} style={styles.banner} />;
  }
  return null;
}

/** Reports that the phone is offline or the request failed, with the time of the result on screen. */
export function ConnectionBanner({ data: { query, result } }: { data: RadarData }) {
  const { t } = useTranslation(['radar', 'common']);
  const format = useFormat();
  const isOnline = useIsOnline();
  const now = useCurrentMinute();

  function formatFetchTime(fetchedAt: string): string {
    const isToday = amsterdamDay(fetchedAt) === amsterdamDay(now);
    return isToday
      ? format.time(fetchedAt)
      : `${format.shortDate(fetchedAt, now)}, ${format.time(fetchedAt)}`;
  }

  const time = result && formatFetchTime(result.fetchedAt);
  if (!isOnline) {
    const text = time ? t('banner.staleOffline', { time }) : t('banner.offline');
    return <Banner icon="offline" text={text} style={styles.banner} />;
  }
  if (!query.error) return null;
  return (
    <Banner
      icon="warning"
      text={time ? t('banner.staleFailed', { time }) : format.error(query.error)}
      action={{ label: t('common:retry'), onPress: query.refetch }}
      style={styles.banner}
    />
  );
}

export function EmptyBanner({ settings, data }: { settings: RadarSettings; data: RadarData }) {
  const { t } = useTranslation('radar');
  const action = useEmptyAction(settings);
  const isOnline = useIsOnline();
  if (data.query.data?.total !== 0 || data.query.error || !isOnline) return null;
  return (
    <Banner
      icon="binoculars"
      text={t(`empty.${settings.filter}`)}
      action={action}
      style={[styles.banner, styles.hint]}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.gutter, marginBottom: 6, boxShadow: shadows.floating },
  hint: { backgroundColor: colors.card },
});
