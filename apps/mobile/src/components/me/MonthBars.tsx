import type { Stats } from '@kievit/domain/me';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { colors, radius, type ColorName } from '@/theme';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;
const COUNT_LABEL_HEIGHT = 16;

const getBarHeight = (count: number, maxCount: number) =>
  count === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);

function LegendEntry({ color, year }: { color: ColorName; year: number }) {
  return (
    <Row gap={5}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text type="caption" color="quiet">
        {year}
      </Text>
    </Row>
  );
}

/** A bar chart of `stats.year`, with the previous year as a wider, lighter bar behind each month. */
export function MonthBars({ stats }: { stats: Stats }) {
  const { t } = useTranslation('me');
  const format = useFormat();
  const { year, speciesPerMonth, previousYearSpeciesPerMonth } = stats;
  const maxCount = Math.max(...speciesPerMonth, ...previousYearSpeciesPerMonth);
  const hasPreviousYear = previousYearSpeciesPerMonth.some((count) => count > 0);

  return (
    <Column gap={6}>
      <Row gap={0}>
        {speciesPerMonth.map((count, index) => {
          const month = format.month(index + 1);
          const previousCount = previousYearSpeciesPerMonth[index] ?? 0;
          const label = t('stats.month', { month, year, count });
          return (
            <Column
              key={month}
              grow
              gap={4}
              accessible
              role="img"
              aria-label={
                hasPreviousYear ? `${label}, ${t('stats.yearBefore', { count: previousCount })}` : label
              }
            >
              <Column align="center" justify="flex-end" style={styles.plot}>
                <View style={[styles.previousBar, { height: getBarHeight(previousCount, maxCount) }]} />
                {count > 0 && (
                  <Text type="tag" color="azureText" centered allowFontScaling={false} style={styles.count}>
                    {count}
                  </Text>
                )}
                <View style={[styles.bar, { height: getBarHeight(count, maxCount) }]} />
              </Column>
              <Text type="caption" color="quiet" centered maxFontSizeMultiplier={1.3}>
                {month.charAt(0).toUpperCase()}
              </Text>
            </Column>
          );
        })}
      </Row>
      {hasPreviousYear && (
        <Row aria-hidden gap={14} justify="center">
          <LegendEntry color="sand" year={year - 1} />
          <LegendEntry color="azure" year={year} />
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: MAX_BAR_HEIGHT + COUNT_LABEL_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.handle,
  },
  count: { width: 28 },
  bar: { width: '50%', borderTopLeftRadius: 4, borderTopRightRadius: 4, backgroundColor: colors.azure },
  previousBar: {
    position: 'absolute',
    bottom: 0,
    left: 2,
    right: 2,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.sand,
  },
  swatch: { width: 9, height: 9, borderRadius: radius.pill },
});
