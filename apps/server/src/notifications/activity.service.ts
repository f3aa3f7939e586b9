import { HOUR_MS } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { IsNull, MoreThan, Not } from 'typeorm';
import { Clock } from '../core/clock.ts';
import { Events, type Activity } from '../core/events.ts';
import type { Transaction } from '../database/database.ts';
import { SightingEntity } from '../sightings/sighting.entity.ts';
import { NotificationEntity, type PushState } from './notification.entity.ts';
import { PushDeliveryService } from './push-delivery.service.ts';

const REPEAT_INTERVAL_MS = HOUR_MS;

/** Turns `activity` events into inbox entries and pushes. */
@Injectable()
export class ActivityService {
  constructor(
    private readonly delivery: PushDeliveryService,
    private readonly clock: Clock,
    events: Events,
  ) {
    events.on('activity', (tx, activity) => this.recordActivity(tx, activity));
  }

  private async recordActivity(tx: Transaction, activity: Activity): Promise<void> {
    const { recipientIds, ...subject } = activity;
    const actorId = 'actorId' in activity ? activity.actorId : null;
    const userIds = [...new Set(recipientIds)].filter((userId) => userId !== actorId);
    if (userIds.length === 0) return;

    const pushState: PushState = (await this.isRepeat(tx, activity)) ? 'skipped' : 'pending';
    const speciesId = await this.findHighlightedSpecies(tx, activity);
    const createdAt = this.clock.now();
    await tx.insertIfAbsent(
      NotificationEntity,
      userIds.map((userId) => ({ ...subject, userId, speciesId, pushState, createdAt })),
    );
    if (pushState === 'pending') await this.delivery.scheduleDelivery(tx);
  }

  /** Further likes of a sighting, and a friend request that is cancelled and resent, push once per interval. */
  private async isRepeat(tx: Transaction, activity: Activity): Promise<boolean> {
    const recentPush = {
      kind: activity.kind,
      pushState: Not<PushState>('skipped'),
      createdAt: MoreThan(this.clock.ago(REPEAT_INTERVAL_MS)),
    };
    if (activity.kind === 'like') {
      const { sightingId } = activity;
      return tx.manager.existsBy(NotificationEntity, { ...recentPush, sightingId, readAt: IsNull() });
    }
    if (activity.kind === 'friendRequest') {
      const { actorId, recipientIds } = activity;
      return tx.manager.existsBy(
        NotificationEntity,
        recipientIds.map((userId) => ({ ...recentPush, actorId, userId })),
      );
    }
    return false;
  }

  private async findHighlightedSpecies(tx: Transaction, activity: Activity): Promise<string | null> {
    if (activity.kind !== 'friendLifer' && activity.kind !== 'friendRarity') return null;
    return (await tx.manager.findOneByOrFail(SightingEntity, { id: activity.sightingId })).speciesId;
  }
}
