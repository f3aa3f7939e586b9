import { listSkippedRows, type ParsedRow, type SkippedRow, type SkipReason } from '@kievit/domain/imports';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { allItems, Card, Column, List, PagedList, Tag, Text } from '@/components/ui';
import { fetchSkippedRows } from '@/services/api/imports';
import { BY_CURSOR } from '@/services/query-client';
import { space } from '@/theme';
import { getTaxonLabel } from './taxon-label';

function SkippedRowCard({ row }: { row: SkippedRow }) {
  const { t } = useTranslation('imports');
  const label = getTaxonLabel(row);
  return (
    <Card accessible style={styles.card}>
      <Column grow gap={2}>
        <Text type="bird">{label || t('noName')}</Text>
        {label !== row.sourceName && (
          <Text type="scientific" color="quiet">
            {row.sourceName}
          </Text>
        )}
        {row.invalidValue !== '' && (
          <Text type="label" color="danger">
            {row.invalidValue}
          </Text>
        )}
      </Column>
      <Tag label={t('rowNumber', { rowNumber: row.rowNumber })} />
    </Card>
  );
}

const renderSkippedRow = ({ item }: { item: SkippedRow }) => <SkippedRowCard row={item} />;

export function DraftSkippedRows({ rows, reason }: { rows: ParsedRow[]; reason: SkipReason }) {
  const skippedRows = useMemo(
    () => listSkippedRows(rows.filter((row) => row.reason === reason)),
    [rows, reason],
  );
  return <List data={skippedRows} renderItem={renderSkippedRow} contentContainerStyle={styles.list} />;
}

export function BatchSkippedRows({ batchId, reason }: { batchId: string; reason: SkipReason }) {
  const { t } = useTranslation('imports');
  const query = useInfiniteQuery({
    queryKey: ['imports', 'skipped-rows', batchId, reason],
    queryFn: ({ pageParam }) => fetchSkippedRows(batchId, { reason, cursor: pageParam }),
    ...BY_CURSOR,
    select: allItems,
  });
  return (
    <PagedList
      query={query}
      data={query.data}
      renderItem={renderSkippedRow}
      empty={
        <Text color="quiet" centered>
          {t('rowCount', { count: 0 })}
        </Text>
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  card: { flexDirection: 'row', alignItems: 'center', gap: 10, marginBottom: space.gap },
});
