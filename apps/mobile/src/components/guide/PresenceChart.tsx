import type { SpeciesFacts } from '@kievit/domain';
import {
  findPeakMonth,
  getRelativePresence,
  isIrregular,
  isPresentInMonth,
  MONTHS,
} from '@kievit/domain/guide';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, SectionHeading, Text } from '@/components/ui';
import { useCurrentMonth } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius } from '@/theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 56;

/** Twelve bars, scaled to the species' own peak month. The months in which it can be expected are blue. */
export function PresenceChart({ species }: { species: SpeciesFacts }) {
  const { t } = useTranslation('guide');
  const format = useFormat();
  const currentMonth = useCurrentMonth();
  const peakMonth = findPeakMonth(species);
  const presentMonths = MONTHS.filter((month) => isPresentInMonth(species, month));

  const formatCurrentPresence = () => {
    if (isIrregular(species)) return t('presence.irregular');
    const month = format.month(currentMonth);
    return isPresentInMonth(species, currentMonth)
      ? t('presence.present', { month })
      : t('presence.absent', { month });
  };
  const peakText = peakMonth ? t('presence.peak', { month: format.month(peakMonth) }) : t('presence.noData');
  const chartLabel =
    presentMonths.length > 0
      ? t('presence.months', { months: presentMonths.map(format.month).join(', ') })
      : t('presence.chart');

  return (
    <Column gap={10}>
      <SectionHeading title={t('presence.title')} />
      <Row gap={4} align="flex-end" accessible role="img" aria-label={chartLabel}>
        {MONTHS.map((month) => (
          <Column key={month} grow gap={5}>
            <View
              style={[
                styles.bar,
                presentMonths.includes(month) && styles.presentBar,
                { height: Math.max(MIN_BAR_HEIGHT, MAX_BAR_HEIGHT * getRelativePresence(species, month)) },
              ]}
            />
            <View style={[styles.month, month === currentMonth && styles.currentMonth]}>
              <Text
                type="tag"
                color={month === currentMonth ? 'card' : 'quiet'}
                centered
                maxFontSizeMultiplier={1.3}
              >
                {format.month(month).charAt(0).toUpperCase()}
              </Text>
            </View>
          </Column>
        ))}
      </Row>
      <Text type="secondary" color="quiet">
        {formatCurrentPresence()} {peakText}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: 6, backgroundColor: colors.handle },
  presentBar: { backgroundColor: colors.azure },
  month: { paddingVertical: 2, borderRadius: radius.pill },
  currentMonth: { backgroundColor: colors.ink },
});
