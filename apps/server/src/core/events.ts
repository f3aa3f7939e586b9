import { Injectable } from '@nestjs/common';
import type { Transaction } from '../database/database.ts';
import type { SightingEntity } from '../sightings/sighting.entity.ts';

/** Something that people should hear of in their inbox. */
export type Activity = { recipientIds: string[] } & (
  | { kind: 'friendRequest' | 'friendAccepted'; actorId: string; friendshipId: string }
  | { kind: 'like' | 'friendLifer' | 'friendRarity'; actorId: string; sightingId: string }
  | { kind: 'comment'; actorId: string; sightingId: string; commentId: string }
  | { kind: 'cupInvite'; actorId: string; cupId: string }
  | { kind: 'cupFinished'; cupId: string }
);

interface EventMap {
  /** Comes before any write to a user's sightings: create, edit, delete, import or undo. */
  sightingsChanging: { userId: string };
  /** Comes after one sighting was created or edited. `before` is null for a new one. Imports do not raise it. */
  sightingSaved: { sighting: SightingEntity; before: SightingEntity | null };
  activity: Activity;
  /** Comes when a user asks for deletion, while their rows still exist. */
  accountClosing: { userId: string };
}

type Listener<Name extends keyof EventMap> = (tx: Transaction, event: EventMap[Name]) => Promise<unknown>;

/**
 * Lets one feature react to another without either importing the other. Listeners run inside the
 * writer's transaction, so they commit or fail with it; slow work belongs in a job that they add.
 */
@Injectable()
export class Events {
  private readonly listeners: { [Name in keyof EventMap]: Listener<Name>[] } = {
    sightingsChanging: [],
    sightingSaved: [],
    activity: [],
    accountClosing: [],
  };

  on<Name extends keyof EventMap>(name: Name, listener: Listener<Name>): void {
    this.listeners[name].push(listener);
  }

  async emit<Name extends keyof EventMap>(tx: Transaction, name: Name, event: EventMap[Name]): Promise<void> {
    for (const listener of this.listeners[name]) await listener(tx, event);
  }
}
