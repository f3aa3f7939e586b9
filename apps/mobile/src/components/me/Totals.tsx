import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, TotalTile } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useStats } from '@/hooks/useStats';
import { space } from '@/theme';

/** `count` is undefined until the stats have loaded. */
function Total({ label, count }: { label: string; count: number | undefined }) {
  const format = useFormat();
  const value = count === undefined ? '–' : format.number(count);
  return <TotalTile fill="haze" label={label} value={value} style={styles.total} />;
}

export function Totals({ currentYear }: { currentYear: number }) {
  const { t } = useTranslation('me');
  const { data: stats } = useStats(currentYear);
  return (
    <Row wrap gap={space.gap} align="stretch">
      <Total label={t('stats.lifeList')} count={stats?.lifeSpeciesCount} />
      <Total label={t('stats.thisYear')} count={stats?.yearSpeciesCount} />
      <Total label={t('stats.sightings')} count={stats?.sightingCount} />
    </Row>
  );
}

// Tiles are sized by their content and wrap, so six-digit counts and large text are never truncated.
const styles = StyleSheet.create({ total: { flexBasis: 'auto', minWidth: 76 } });
