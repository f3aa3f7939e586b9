import type { CupType } from '@kievit/domain/cups';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('cup')
export class CupEntity {
  @PrimaryColumn('uuid') id!: string;
  /** null while the cup has only invitees. */
  @Column('uuid', { nullable: true }) ownerId!: string | null;
  @Column('text') name!: string;
  @Column('text') type!: CupType;
  @Column('date') startDate!: string;
  @Column('date') endDate!: string;
  /** Generated from `startDate`. */
  @Column({ type: 'timestamptz', insert: false, update: false }) startsAt!: Date;
  /** Generated from `endDate`, and exclusive. Scores are frozen from this instant. */
  @Column({ type: 'timestamptz', insert: false, update: false }) endsAt!: Date;
  /** When the server published the result, which is at or after `endsAt`. */
  @Column('timestamptz', { nullable: true }) finishedAt!: Date | null;
}
