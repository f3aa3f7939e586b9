import { DAY_MS } from '@kievit/domain';
import type { ImportBatch } from '@kievit/domain/imports';
import type { Queries } from '../database/database.ts';
import { notFound } from '../http/refusal.ts';
import { ImportBatchEntity } from './import-batch.entity.ts';

export const UNDO_PERIOD_MS = 7 * DAY_MS;

/** Throws 404 for a batch that does not exist or belongs to another user. */
export async function getOwnBatch(queries: Queries, userId: string, id: string): Promise<ImportBatchEntity> {
  const batch = await queries.manager.findOneBy(ImportBatchEntity, { id, userId });
  if (!batch) throw notFound('import');
  return batch;
}

export function toImportBatch(batch: ImportBatchEntity, now: Date): ImportBatch {
  const undoDeadline = new Date(batch.createdAt.getTime() + UNDO_PERIOD_MS);
  return {
    id: batch.id,
    userId: batch.userId,
    sourceKind: batch.sourceKind,
    fileName: batch.fileName,
    rowsTotal: batch.rowsTotal,
    imported: batch.imported,
    duplicates: batch.duplicates,
    failed: batch.failed,
    createdAt: batch.createdAt.toISOString(),
    undoDeadline: undoDeadline.toISOString(),
    undoneAt: batch.undoneAt?.toISOString() ?? null,
    canUndo: batch.undoneAt === null && now <= undoDeadline,
  };
}
