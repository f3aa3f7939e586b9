import { sourceKindSchema } from '@kievit/domain/imports';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui';
import { FileProblemCard } from './FileProblemCard';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ProgressView } from './ProgressView';
import { SubmitFailure, SubmitProgress } from './SubmitStep';
import { useImportFile } from './useImportFile';
import { useSubmitImport } from './useSubmitImport';

const sourceParamSchema = sourceKindSchema.catch('recordingSiteA');

/** One route for picking, previewing and submitting, because parsed rows are too large for route parameters. */
export function NewImportScreen() {
  const { t } = useTranslation('imports');
  const sourceKind = sourceParamSchema.parse(useLocalSearchParams().source);
  const { fileState, pickFile, selectDateOrder, updateOptions } = useImportFile(sourceKind);
  const { submission, uploadProgress } = useSubmitImport();

  if (submission.isSuccess) return <Redirect href={`/imports/${submission.data.id}`} />;
  if (submission.isPending) {
    return <SubmitProgress uploadProgress={uploadProgress} isServerBusy={submission.failureCount > 0} />;
  }
  if (submission.isError) {
    return (
      <SubmitFailure
        error={submission.error}
        onRetry={() => submission.mutate(submission.variables)}
        onReturnToPreview={submission.reset}
      />
    );
  }
  if (fileState.status === 'ready') {
    return (
      <PreviewStep
        key={fileState.file.id}
        file={fileState.file}
        selectedSourceKind={sourceKind}
        options={fileState.options}
        onOptionsChange={updateOptions}
        onPickFile={pickFile}
        onConfirm={submission.mutate}
      />
    );
  }
  if (fileState.status === 'reading') {
    return (
      <Screen title={t('title')} wash="mist">
        <ProgressView title={t('file.reading')} detail={fileState.fileName} progress={fileState.progress} />
      </Screen>
    );
  }
  return (
    <FileStep sourceKind={sourceKind} onPickFile={pickFile}>
      {fileState.status === 'failed' && (
        <FileProblemCard
          fileName={fileState.fileName}
          error={fileState.error}
          onSelectDateOrder={selectDateOrder}
        />
      )}
    </FileStep>
  );
}
