import type { SourceKind } from '@kievit/domain/imports';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('import_batch')
export class ImportBatchEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('text') sourceKind!: SourceKind;
  @Column('text') fileName!: string;
  @Column('integer') rowsTotal!: number;
  @Column('integer') imported!: number;
  @Column('integer') duplicates!: number;
  @Column('integer') failed!: number;
  @Column('text', { array: true }) newSpeciesIds!: string[];
  @Column('timestamptz') createdAt!: Date;
  /** An undone batch is retained, so that a delayed retry of its request cannot import it again. */
  @Column('timestamptz', { nullable: true }) undoneAt!: Date | null;
}
