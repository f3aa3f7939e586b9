import type { ReportReason, ReportTargetKind } from '@kievit/domain/people';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('report')
export class ReportEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') reporterId!: string;
  /** The reported person, or the author of the reported sighting or comment. */
  @Column('uuid') reportedUserId!: string;
  @Column('text') targetKind!: ReportTargetKind;
  @Column('uuid') targetId!: string;
  /** The display name, sighting note or comment text at the time of the report. */
  @Column('text') targetText!: string;
  @Column('text') reason!: ReportReason;
  @Column('text') details!: string;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) mailedAt!: Date | null;
  /** Set by staff in the database console. */
  @Column('timestamptz', { nullable: true }) resolvedAt!: Date | null;
}
