import { matchDuplicates, type ImportBatch, type NameMapping, type NewImport } from '@kievit/domain/imports';
import { Injectable } from '@nestjs/common';
import { In } from 'typeorm';
import { Clock } from '../core/clock.ts';
import { Events } from '../core/events.ts';
import { Jobs } from '../core/jobs.ts';
import { Database, sql, type Transaction } from '../database/database.ts';
import { conflict, invalid } from '../http/refusal.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { CatalogueService } from '../species/catalogue.service.ts';
import {
  deleteDuplicatesBefore,
  detachDuplicates,
  drainDetachedRows,
  revertDuplicates,
  storeDuplicates,
} from './duplicate-rows.ts';
import { deleteUnmatchedRows, insertFailedRows, partitionRows } from './failed-rows.ts';
import { ImportBatchEntity } from './import-batch.entity.ts';
import { getOwnBatch, toImportBatch, UNDO_PERIOD_MS } from './import-batch.view.ts';
import { insertOrigin } from './import-origins.ts';
import {
  createMatchedRow,
  deleteBatchSightings,
  deleteRedundantSightings,
  findDuplicateCandidates,
  insertSightings,
  type IdentifiedDetails,
  type MatchedRow,
} from './imported-sightings.ts';

/** Writes import batches. Each method is one transaction and is idempotent. */
@Injectable()
export class ImportsService {
  constructor(
    private readonly database: Database,
    private readonly catalogue: CatalogueService,
    private readonly photos: PhotosService,
    private readonly events: Events,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.schedule('expire-import-duplicates', '33 2 * * *', () =>
      deleteDuplicatesBefore(database, clock.ago(UNDO_PERIOD_MS)),
    );
    events.on('sightingSaved', async (tx, { before }) => {
      if (before?.source === 'import') await insertOrigin(tx, before);
    });
  }

  async createImport(userId: string, request: NewImport): Promise<ImportBatch> {
    const { id, sourceKind, fileName } = request;
    const { byId } = await this.catalogue.current();
    return this.runExclusively(userId, async (tx) => {
      const existingBatch = await tx.manager.findOneBy(ImportBatchEntity, { id });
      if (existingBatch?.userId === userId) return existingBatch;
      if (existingBatch) throw conflict('id_taken', `Import id ${id} is already in use.`);

      await this.events.emit(tx, 'sightingsChanging', { userId });
      const createdAt = this.clock.now();
      const { matchedRows, failedRows } = partitionRows(
        request,
        (speciesId) => byId.has(speciesId),
        createdAt,
      );
      const rowsTotal = matchedRows.length + failedRows.length;
      const batch = tx.manager.create(ImportBatchEntity, {
        id,
        userId,
        sourceKind,
        fileName,
        rowsTotal,
        imported: 0,
        duplicates: matchedRows.length,
        failed: failedRows.length,
        newSpeciesIds: [],
        createdAt,
        undoneAt: null,
      });
      await tx.manager.insert(ImportBatchEntity, batch);
      await insertFailedRows(tx, id, failedRows);
      return this.importRows(tx, batch, matchedRows);
    });
  }

  /** Imports the batch's unknown-species rows named `sourceName` as `speciesId`. */
  async mapName(userId: string, id: string, { sourceName, speciesId }: NameMapping): Promise<ImportBatch> {
    const { byId } = await this.catalogue.current();
    return this.runExclusively(userId, async (tx) => {
      const batch = await getOwnBatch(tx, userId, id);
      if (batch.undoneAt) throw conflict('import_undone', `Import ${id} has been undone.`);
      if (!byId.has(speciesId))
        throw invalid('unknown_species', `speciesId ${speciesId} is not in the catalogue.`);

      await this.events.emit(tx, 'sightingsChanging', { userId });
      const rows = await deleteUnmatchedRows(tx, id, sourceName);
      const matchedRows = rows.map((row) => createMatchedRow(row, speciesId));
      batch.failed -= rows.length;
      batch.duplicates += rows.length;
      return this.importRows(tx, batch, matchedRows);
    });
  }

  undoImport(userId: string, id: string): Promise<ImportBatch> {
    return this.runExclusively(userId, async (tx) => {
      const batch = await getOwnBatch(tx, userId, id);
      if (batch.undoneAt) return batch;
      const { canUndo, undoDeadline } = toImportBatch(batch, this.clock.now());
      if (!canUndo)
        throw conflict('undo_expired', `The undo period of import ${id} ended at ${undoDeadline}.`);

      await this.events.emit(tx, 'sightingsChanging', { userId });
      const revertedSightings = await revertDuplicates(tx, id);
      const revertedIds = revertedSightings.map((sighting) => sighting.id);
      const overlappingBatchIds = await detachDuplicates(tx, id, revertedIds);
      const photoIds = await deleteBatchSightings(tx, id);
      await this.rematchSightings(tx, revertedSightings);
      await this.restoreDetachedRows(tx, overlappingBatchIds);
      await this.photos.release(tx, ...photoIds);
      await tx.rows(sql`DELETE FROM import_row WHERE batch_id = ${id}`);
      batch.undoneAt = this.clock.now();
      batch.newSpeciesIds = [];
      return tx.manager.save(batch);
    });
  }

  /** Serializes one user's imports, so that concurrent batches see each other's rows as duplicates. */
  private runExclusively(userId: string, writeBatch: (tx: Transaction) => Promise<ImportBatchEntity>) {
    return this.database.transaction(async (tx) => {
      await tx.lock(`imports:${userId}`);
      return toImportBatch(await writeBatch(tx), this.clock.now());
    });
  }

  /** A sighting that has lost its exact position becomes a duplicate of any other sighting of that day. */
  private async rematchSightings(tx: Transaction, sightings: IdentifiedDetails[]): Promise<void> {
    const deleted = await deleteRedundantSightings(
      tx,
      sightings.map(({ id }) => id),
    );
    const batchIdsBySighting = new Map(deleted.map(({ id, batchId }) => [id, batchId]));
    for (const batchId of new Set(batchIdsBySighting.values())) {
      const batch = await tx.manager.findOneByOrFail(ImportBatchEntity, { id: batchId });
      const rows = sightings.filter(({ id }) => batchIdsBySighting.get(id) === batchId);
      batch.imported -= rows.length;
      batch.duplicates += rows.length;
      await this.importRows(tx, batch, rows);
    }
  }

  /** Matches the rows again that these batches skipped as duplicates of an undone batch. */
  private async restoreDetachedRows(tx: Transaction, batchIds: string[]): Promise<void> {
    const batches = await tx.manager.find(ImportBatchEntity, {
      where: { id: In(batchIds) },
      order: { createdAt: 'ASC' },
    });
    for (const batch of batches) {
      for await (const rows of drainDetachedRows(tx, batch.id)) await this.importRows(tx, batch, rows);
    }
  }

  /** `batch.duplicates` must include `rows`. Those that become sightings move to `batch.imported`. */
  private async importRows(tx: Transaction, batch: ImportBatchEntity, rows: MatchedRow[]) {
    const now = this.clock.now();
    const { uniqueRows, ...matches } = matchDuplicates(
      rows,
      await findDuplicateCandidates(tx, batch.userId, rows),
    );
    await storeDuplicates(tx, batch.id, matches, now);
    const newSpeciesIds = await insertSightings(tx, batch, uniqueRows, now);
    batch.imported += uniqueRows.length;
    batch.duplicates -= uniqueRows.length;
    batch.newSpeciesIds = [...new Set([...batch.newSpeciesIds, ...newSpeciesIds])];
    return tx.manager.save(batch);
  }
}
