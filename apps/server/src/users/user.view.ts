import type { User } from '@kievit/domain';
import { raw } from '../database/database.ts';
import type { UserEntity } from './user.entity.ts';

/** SQL for the `Person` of the `app_user` row that `alias` names: all that others may learn of it. */
export const personJson = (alias: string) =>
  raw(
    `json_build_object('id', ${alias}.id, 'displayName', coalesce(${alias}.display_name, ''), 'avatarId', ${alias}.avatar_id)`,
  );

const withoutSeconds = (time: string | null) => time?.slice(0, 5) ?? null;

/** The account as its owner sees it. */
export const toUser = (user: UserEntity): User => ({
  id: user.id,
  email: user.email ?? '',
  displayName: user.displayName,
  avatarId: user.avatarId,
  language: user.language,
  homeLat: user.homeLat,
  homeLng: user.homeLng,
  radarRadiusKm: user.radarRadiusKm,
  notifyWish: user.notifyWish,
  notifyRareNearby: user.notifyRareNearby,
  notifyFriends: user.notifyFriends,
  quietStart: withoutSeconds(user.quietStart),
  quietEnd: withoutSeconds(user.quietEnd),
  pushToken: user.pushToken,
  createdAt: user.createdAt.toISOString(),
  deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
});
