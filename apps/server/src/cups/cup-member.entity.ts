import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('cup_member')
export class CupMemberEntity {
  @PrimaryColumn('uuid') cupId!: string;
  @PrimaryColumn('uuid') userId!: string;
  /** A declined invitation is also `left`. */
  @Column('text') status!: 'invited' | 'joined' | 'left';
  @Column('timestamptz', { nullable: true }) joinedAt!: Date | null;
  /** Maintained by database triggers. */
  @Column({ type: 'integer', insert: false, update: false }) score!: number;
}
