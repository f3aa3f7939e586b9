import type { ImportReport } from '@kievit/domain/imports';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Column,
  EmptyState,
  QueryFallback,
  Row,
  Screen,
  ScreenIntro,
  shownData,
  StaleBanner,
  Text,
  TotalTile,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { fetchImportReport } from '@/services/api/imports';
import { space } from '@/theme';
import { NewSpeciesStrip } from './NewSpeciesStrip';
import { BatchSkippedRows } from './SkippedRowLists';
import { SkipReasons } from './SkipReasons';
import { UnmatchedNames } from './UnmatchedNames';
import { useMapName } from './useMapName';
import { useUndoImport } from './useUndoImport';

function UndoSection({ report }: { report: ImportReport }) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const { confirmUndo, isUndoing } = useUndoImport(report);
  const deadline = { date: format.shortDate(report.undoDeadline), time: format.time(report.undoDeadline) };
  return (
    <Column gap={8}>
      {report.canUndo && (
        <Button
          small
          look="danger"
          icon="undo"
          label={t('undo.action')}
          busy={isUndoing}
          onPress={confirmUndo}
        />
      )}
      <Text type="secondary" color="quiet" centered>
        {report.canUndo ? t('undo.deadline', deadline) : t('undo.expired')}
      </Text>
    </Column>
  );
}

function UndoneState({ report }: { report: ImportReport }) {
  const { t } = useTranslation('imports');
  return (
    <EmptyState icon="undo" title={t('report.undoneTitle')} text={t('report.undoneText')}>
      <Button
        label={t('report.importAgain')}
        onPress={() => router.replace(`/imports/new?source=${report.sourceKind}`)}
      />
    </EmptyState>
  );
}

function ReportContent({ report }: { report: ImportReport }) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const confirmMapping = useMapName(report.id);
  if (report.undoneAt) return <UndoneState report={report} />;

  const heading =
    report.imported > 0 ? t('report.heading', { count: report.imported }) : t('report.nothingNew');
  const details = [
    report.fileName || t(`sources.${report.sourceKind}.name`),
    t('rowCount', { count: report.rowsTotal }),
    format.day(report.createdAt),
  ];
  return (
    <>
      <ScreenIntro title={heading} text={details.join(' · ')} />
      <Row gap={space.gap} align="stretch">
        <TotalTile outlined label={t('report.imported')} value={format.number(report.imported)} />
        <TotalTile label={t('report.duplicates')} value={format.number(report.duplicates)} />
        <TotalTile label={t('notImported')} value={format.number(report.failed)} />
      </Row>
      <NewSpeciesStrip speciesIds={report.newSpeciesIds} />
      <UnmatchedNames names={report.unmatchedNames} hint={t('names.reportHint')} onMap={confirmMapping} />
      <SkipReasons
        reasonCounts={report.reasonCounts}
        renderRows={(reason) => <BatchSkippedRows batchId={report.id} reason={reason} />}
      />
      <UndoSection report={report} />
    </>
  );
}

export function ImportReportScreen() {
  const { t } = useTranslation('imports');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery({ queryKey: ['imports', 'report', id], queryFn: () => fetchImportReport(id) });
  const report = shownData(query);
  const footer = report?.undoneAt === null && (
    <Button label={t('report.openLog')} onPress={() => router.dismissTo('/log')} />
  );
  return (
    <Screen title={t('report.title')} wash="mist" footer={footer}>
      <StaleBanner query={query} />
      {report ? <ReportContent report={report} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
