import type { ReasonCount, SkipReason } from '@kievit/domain/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, Row, RowsCard, Section, Sheet, Text } from '@/components/ui';

interface SkipReasonsProps {
  reasonCounts: ReasonCount[];
  /** Renders the scrollable list of rows for the selected reason. */
  renderRows: (reason: SkipReason) => ReactNode;
}

/** The rows that are not imported, grouped by reason. Each group opens a sheet with its row numbers. */
export function SkipReasons({ reasonCounts, renderRows }: SkipReasonsProps) {
  const { t } = useTranslation('imports');
  const [selection, setSelection] = useState<ReasonCount & { isOpen: boolean }>();
  if (reasonCounts.length === 0) return null;

  const totalCount = reasonCounts.reduce((sum, { rowCount }) => sum + rowCount, 0);
  return (
    <Section title={t('notImported')} count={totalCount}>
      <RowsCard>
        {reasonCounts.map(({ reason, rowCount }) => (
          <ListRow
            key={reason}
            label={t(`reasons.${reason}`)}
            aria-label={`${t(`reasons.${reason}`)}, ${t('rowCount', { count: rowCount })}`}
            onPress={() => setSelection({ reason, rowCount, isOpen: true })}
            end={
              <Row gap={4}>
                <Text type="secondary" color="quiet">
                  {t('rowCount', { count: rowCount })}
                </Text>
                <Icon name="forward" size={18} color="quiet" />
              </Row>
            }
          />
        ))}
      </RowsCard>
      {selection && (
        <Sheet
          isOpen={selection.isOpen}
          onClose={() => setSelection({ ...selection, isOpen: false })}
          title={t(`reasons.${selection.reason}`)}
          count={selection.rowCount}
          height={0.64}
        >
          {renderRows(selection.reason)}
        </Sheet>
      )}
    </Section>
  );
}
