import { appPaths, distanceKm, RADAR_WINDOW_MS } from '@kievit/domain';
import type { WishReport } from '@kievit/domain/me';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Icon, Text, Touchable } from '@/components/ui';
import { useCurrentMinute } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/lib/join-details';
import { useLocation } from '@/services/location';
import { colors, radius } from '@/theme';

export function WishReportLink({ report, speciesName }: { report: WishReport; speciesName: string }) {
  const { t } = useTranslation('me');
  const format = useFormat();
  const nowMs = useCurrentMinute();
  const position = useLocation(({ fix }) => fix);
  const { placeName, rounded, observedAt } = report;

  const timeText = t('wishes.lastReported', { age: format.age(observedAt, nowMs) });
  const placeText = placeName && rounded ? t('wishes.near', { place: placeName }) : placeName;
  const distanceText = position && format.distance(distanceKm(position, report));
  const locationText = joinDetails([placeText, distanceText]);
  const isHighlighted = nowMs - Date.parse(observedAt) < RADAR_WINDOW_MS;

  return (
    <Touchable
      label={`${speciesName}: ${timeText}, ${locationText}`}
      onPress={() => router.push(appPaths.radarItem(report))}
      style={[styles.link, isHighlighted && styles.highlighted]}
    >
      <Icon
        name="pin"
        size={20}
        color={isHighlighted ? 'amberText' : 'quiet'}
        fill={isHighlighted ? 'amber' : undefined}
      />
      <Column grow>
        <Text type="label">{timeText}</Text>
        {locationText !== '' && (
          <Text type="secondary" color="quiet" numberOfLines={2}>
            {locationText}
          </Text>
        )}
      </Column>
      <Icon name="forward" size={18} color="quiet" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radius.dialogButton,
    backgroundColor: colors.page,
  },
  highlighted: { backgroundColor: colors.cream },
});
