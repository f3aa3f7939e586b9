import type { Language, RadarRadiusKm } from '@kievit/domain';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

@Entity('app_user')
export class UserEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  /** Null once deletion is requested, which frees the address at once. */
  @Column('text', { nullable: true }) email!: string | null;
  @Column('text', { nullable: true }) displayName!: string | null;
  /** The display name through `foldName`. */
  @Column('text') searchName!: string;
  @Column('uuid', { nullable: true }) avatarId!: string | null;
  @Column('text') language!: Language;
  @Column('double precision', { nullable: true }) homeLat!: number | null;
  @Column('double precision', { nullable: true }) homeLng!: number | null;
  @Column('integer', { array: true }) homeCells!: number[];
  @Column('smallint') radarRadiusKm!: RadarRadiusKm;
  @Column('boolean') notifyWish!: boolean;
  @Column('boolean') notifyRareNearby!: boolean;
  @Column('boolean') notifyFriends!: boolean;
  @Column('time', { nullable: true }) quietStart!: string | null;
  @Column('time', { nullable: true }) quietEnd!: string | null;
  @Column('text', { nullable: true }) pushToken!: string | null;
  @Column('timestamptz') createdAt!: Date;
  /** Set by staff to hide the person from everyone else. */
  @Column('timestamptz', { nullable: true }) hiddenAt!: Date | null;
  @Column('timestamptz', { nullable: true }) deletionRequestedAt!: Date | null;
}
