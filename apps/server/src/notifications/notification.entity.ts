import type { NotificationKind } from '@kievit/domain/alerts';
import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

/** `held` waits for the end of quiet hours. `sent` also covers users without a push token, whose phone polls. */
export type PushState = 'pending' | 'held' | 'sent' | 'skipped';

/** Holds references only: names, places and texts are joined at read time, under the access rules. */
@Entity('notification')
export class NotificationEntity {
  @PrimaryGeneratedColumn('uuid') id!: string;
  @Column('uuid') userId!: string;
  @Column('text') kind!: NotificationKind;
  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz', { nullable: true }) readAt!: Date | null;
  @Column('text') pushState!: PushState;
  @Column('timestamptz', { nullable: true }) sentAt!: Date | null;
  /** While set, a unique index rejects another alert for this user and species. */
  @Column('timestamptz', { nullable: true }) deduplicateUntil!: Date | null;
  /** The species at the time of an alert or highlight. The entry is hidden if the sighting is re-identified. */
  @Column('text', { nullable: true }) speciesId!: string | null;
  @Column('uuid', { nullable: true }) actorId!: string | null;
  @Column('uuid', { nullable: true }) sightingId!: string | null;
  @Column('uuid', { nullable: true }) commentId!: string | null;
  @Column('uuid', { nullable: true }) cupId!: string | null;
  @Column('uuid', { nullable: true }) radarItemId!: string | null;
  @Column('uuid', { nullable: true }) friendshipId!: string | null;
}
