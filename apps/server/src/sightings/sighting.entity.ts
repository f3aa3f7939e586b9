import { foldName, type Visibility } from '@kievit/domain';
import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('sighting')
export class SightingEntity {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('text') speciesId!: string;
  @Column('timestamptz') observedAt!: Date;
  @Column('double precision', { nullable: true }) lat!: number | null;
  @Column('double precision', { nullable: true }) lng!: number | null;
  @Column('integer', { nullable: true }) cell!: number | null;
  @Column('double precision', { nullable: true }) cellLat!: number | null;
  @Column('double precision', { nullable: true }) cellLng!: number | null;
  /** An import derived the position from the place name, and the user has not moved it since. */
  @Column('boolean') isPositionEstimated!: boolean;
  @Column('text', { nullable: true }) placeName!: string | null;
  @Column('smallint') count!: number;
  @Column('text') note!: string;
  @Column('text') searchText!: string;
  @Column('uuid', { nullable: true }) photoId!: string | null;
  @Column('text') visibility!: Visibility;
  @Column('text') source!: 'app' | 'import';
  @Column('uuid', { nullable: true }) importBatchId!: string | null;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz') updatedAt!: Date;
  /** Set by staff to hide the sighting from everyone but its owner. */
  @Column('timestamptz', { nullable: true }) hiddenAt!: Date | null;
}

export const searchTextOf = ({ placeName, note }: Pick<SightingEntity, 'placeName' | 'note'>) =>
  `${foldName(placeName ?? '')} ${foldName(note)}`.trim();
