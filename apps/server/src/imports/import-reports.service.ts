import type { Page, PageQuery } from '@kievit/domain';
import type {
  ImportBatch,
  ImportReport,
  ReasonCount,
  SkippedRow,
  SkippedRowsQuery,
  UnmatchedName,
} from '@kievit/domain/imports';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Clock } from '../core/clock.ts';
import { Database, empty, sql } from '../database/database.ts';
import { decodeCursor, PAGE_SIZE, timeAndIdKey, toPage } from '../http/paging.ts';
import { ImportBatchEntity } from './import-batch.entity.ts';
import { getOwnBatch, toImportBatch } from './import-batch.view.ts';

const SKIPPED_ROWS_PAGE_SIZE = 100;
const rowCursorSchema = z.tuple([z.int32()]);

@Injectable()
export class ImportReportsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listBatches(userId: string, { cursor }: PageQuery): Promise<Page<ImportBatch>> {
    const query = this.database.manager
      .createQueryBuilder(ImportBatchEntity, 'batch')
      .where({ userId })
      .orderBy({ 'batch.createdAt': 'DESC', 'batch.id': 'DESC' })
      .limit(PAGE_SIZE + 1);
    if (cursor) {
      const [createdAt, id] = decodeCursor(cursor, timeAndIdKey);
      query.andWhere('(batch.createdAt, batch.id) < (:createdAt, :id)', { createdAt, id });
    }
    const batches = (await query.getMany()).map((batch) => toImportBatch(batch, this.clock.now()));
    return toPage(batches, ({ createdAt, id }) => [createdAt, id]);
  }

  async getReport(userId: string, id: string): Promise<ImportReport> {
    const batch = await getOwnBatch(this.database, userId, id);
    const [reasonCounts, unmatchedNames] = await Promise.all([
      this.database.rows<ReasonCount>(sql`
        SELECT reason, count(*)::integer AS "rowCount" FROM import_row WHERE batch_id = ${id}
        GROUP BY reason ORDER BY "rowCount" DESC, min(row_index)`),
      this.database.rows<UnmatchedName>(sql`
        SELECT source_name AS "sourceName", max(common_name) AS "commonName", count(*)::integer AS "rowCount"
        FROM import_row WHERE batch_id = ${id} AND reason = 'unknownSpecies'
        GROUP BY source_name ORDER BY "rowCount" DESC, min(row_index)`),
    ]);
    const { newSpeciesIds } = batch;
    return { ...toImportBatch(batch, this.clock.now()), newSpeciesIds, reasonCounts, unmatchedNames };
  }

  async listSkippedRows(userId: string, id: string, query: SkippedRowsQuery): Promise<Page<SkippedRow>> {
    await getOwnBatch(this.database, userId, id);
    const [lastIndex] = query.cursor ? decodeCursor(query.cursor, rowCursorSchema) : [0];
    const rows = await this.database.rows<SkippedRow & { rowIndex: number }>(sql`
      SELECT row_index AS "rowIndex", row_number AS "rowNumber", source_name AS "sourceName",
        common_name AS "commonName", reason, invalid_value AS "invalidValue"
      FROM import_row
      WHERE batch_id = ${id} AND row_index > ${lastIndex} ${query.reason ? sql`AND reason = ${query.reason}` : empty}
      ORDER BY row_index LIMIT ${SKIPPED_ROWS_PAGE_SIZE + 1}`);
    const { items, nextCursor } = toPage(rows, ({ rowIndex }) => [rowIndex], SKIPPED_ROWS_PAGE_SIZE);
    return { items: items.map(({ rowIndex, ...row }) => row), nextCursor };
  }
}
