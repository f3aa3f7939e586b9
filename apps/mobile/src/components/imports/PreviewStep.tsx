import type { SpeciesSummary } from '@kievit/domain';
import {
  applyMappings,
  listUnmatchedNames,
  summarizeRows,
  type ImportDraft,
  type SourceKind,
} from '@kievit/domain/imports';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Row, RowsCard, Screen, Section, Text, TotalTile } from '@/components/ui';
import { askToDiscard, useConfirmLeaving } from '@/hooks/useConfirmLeaving';
import { useFormat } from '@/hooks/useFormat';
import { useIsOnline } from '@/hooks/useIsOnline';
import { space } from '@/theme';
import { AdjustmentNotices } from './AdjustmentNotices';
import { FileTile } from './FileTile';
import { ImportVisibilityField } from './ImportVisibilityField';
import { MappingSheet, useMappingSheet } from './MappingSheet';
import { PreviewRow } from './PreviewRow';
import { DraftSkippedRows } from './SkippedRowLists';
import { SkipReasons } from './SkipReasons';
import type { TaxonNames } from './taxon-label';
import { UnmatchedNames } from './UnmatchedNames';
import type { ImportOptions, SelectedFile } from './useImportFile';

interface PreviewStepProps {
  file: SelectedFile;
  selectedSourceKind: SourceKind;
  options: ImportOptions;
  onOptionsChange: (changes: Partial<ImportOptions>) => void;
  onPickFile: () => Promise<void>;
  onConfirm: (draft: ImportDraft) => void;
}

const PREVIEW_ROW_COUNT = 20;

export function PreviewStep({
  file,
  selectedSourceKind,
  options: { mappings, visibility },
  onOptionsChange,
  onPickFile,
  onConfirm,
}: PreviewStepProps) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const isOnline = useIsOnline();
  const { openMappingSheet, mappingSheetProps } = useMappingSheet();
  useConfirmLeaving(mappings.size > 0);

  const unmatchedNames = useMemo(() => listUnmatchedNames(file.rows), [file]);
  const rows = useMemo(() => applyMappings(file.rows, mappings), [file, mappings]);
  const summary = useMemo(() => summarizeRows(rows), [rows]);
  const canConfirm = summary.sightingCount > 0 || unmatchedNames.length > 0;

  function mapName({ sourceName }: TaxonNames, species: SpeciesSummary): void {
    onOptionsChange({ mappings: new Map(mappings).set(sourceName, species.id) });
  }

  function unmapName({ sourceName }: TaxonNames): void {
    onOptionsChange({ mappings: new Map([...mappings].filter(([mappedName]) => mappedName !== sourceName)) });
  }

  async function handleFilePress(): Promise<void> {
    if (mappings.size === 0 || (await askToDiscard())) await onPickFile();
  }

  const footer = (
    <>
      <Text type="caption" color="quiet" centered>
        {canConfirm ? t('preview.duplicates') : t('preview.nothingToImport')}
      </Text>
      <Button
        label={t('preview.confirm')}
        disabled={!canConfirm}
        onPress={() => onConfirm({ ...file, rows, visibility })}
      />
    </>
  );
  return (
    <Screen title={t('preview.title')} leave="close" wash="mist" footer={footer}>
      {!isOnline && <Banner icon="offline" text={t('preview.offline')} />}
      {file.sourceKind !== selectedSourceKind && (
        <Banner text={t('preview.otherSource', { source: t(`sources.${file.sourceKind}.name`) })} />
      )}
      <FileTile
        label={t('file.chooseAnother')}
        title={file.fileName}
        detail={`${t('rowCount', { count: rows.length })} · ${t('file.chooseAnother')}`}
        onPress={handleFilePress}
      />
      <Row gap={space.gap} align="stretch">
        <TotalTile outlined label={t('preview.sightings')} value={format.number(summary.sightingCount)} />
        <TotalTile label={t('preview.species')} value={format.number(summary.speciesCount)} />
        <TotalTile label={t('notImported')} value={format.number(rows.length - summary.sightingCount)} />
      </Row>
      <UnmatchedNames
        names={unmatchedNames}
        hint={t('names.previewHint')}
        mappings={mappings}
        onMap={mapName}
        onUnmap={unmapName}
      />
      <ImportVisibilityField
        value={visibility}
        onChange={(value) => onOptionsChange({ visibility: value })}
        restrictedCount={summary.restrictedCount}
      />
      <Section
        title={
          rows.length > PREVIEW_ROW_COUNT
            ? t('preview.firstRows', { count: PREVIEW_ROW_COUNT })
            : t('preview.allRows')
        }
      >
        <RowsCard>
          {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
            <PreviewRow key={row.rowNumber} row={row} onMapPress={() => openMappingSheet(row)} />
          ))}
        </RowsCard>
      </Section>
      <AdjustmentNotices flagCounts={summary.flagCounts} />
      <SkipReasons
        reasonCounts={summary.reasonCounts}
        renderRows={(reason) => <DraftSkippedRows rows={rows} reason={reason} />}
      />
      <MappingSheet {...mappingSheetProps} onSelect={mapName} />
    </Screen>
  );
}
