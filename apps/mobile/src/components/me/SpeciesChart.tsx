import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner, Card, Column, IconButton, IconTile, Row, SectionFallback, Text } from '@/components/ui';
import { useStats } from '@/hooks/useStats';
import { colors } from '@/theme';
import { MonthBars } from './MonthBars';

function ChartContent({ year }: { year: number }) {
  const { t } = useTranslation(['me', 'common']);
  const query = useStats(year);
  const stats = query.data;
  if (!stats) {
    return (
      <SectionFallback
        query={query}
        offlineContent={<Banner icon="offline" text={t('common:offline.text')} />}
      />
    );
  }
  const hasBars = [...stats.speciesPerMonth, ...stats.previousYearSpeciesPerMonth].some((count) => count > 0);
  if (hasBars) return <MonthBars stats={stats} />;
  return (
    <Column align="center" gap={8}>
      <IconTile icon="binoculars" />
      <Text color="quiet" centered>
        {stats.sightingCount === 0 ? t('stats.noSightings') : t('stats.emptyYear', { year })}
      </Text>
    </Column>
  );
}

export function SpeciesChart({ currentYear }: { currentYear: number }) {
  const { t } = useTranslation('me');
  const [year, setYear] = useState(currentYear);
  const firstYear = useStats(currentYear).data?.firstYear ?? currentYear;
  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.header}>
        <Text type="section" role="heading" style={styles.title}>
          {t('stats.chartTitle')}
        </Text>
        <IconButton
          icon="back"
          look="bare"
          size={32}
          color={year > firstYear ? 'ink' : 'handle'}
          label={t('stats.previousYear')}
          disabled={year <= firstYear}
          onPress={() => setYear(year - 1)}
        />
        <Text type="strong" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="forward"
          look="bare"
          size={32}
          color={year < currentYear ? 'ink' : 'handle'}
          label={t('stats.nextYear')}
          disabled={year >= currentYear}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <Column justify="center" style={styles.content}>
        <ChartContent year={year} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: 8, borderWidth: 1, borderColor: colors.hairline },
  header: { marginRight: -12 },
  title: { flex: 1, paddingVertical: 8 },
  // The loader's height, so that the menu below does not shift when the chart loads.
  content: { minHeight: 140 },
});
