import { foldName, homeZoneCells, type User, type UserChanges } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { Not } from 'typeorm';
import { Database } from '../database/database.ts';
import { invalid, notFound } from '../http/refusal.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { UserEntity } from './user.entity.ts';
import { toUser } from './user.view.ts';

function assertConsistent(user: UserEntity, changes: UserChanges): void {
  if ((user.homeLat === null) !== (user.homeLng === null))
    throw invalid('invalid', 'Give homeLat and homeLng together.');
  if ((user.quietStart === null) !== (user.quietEnd === null)) {
    throw invalid('invalid', 'Give quietStart and quietEnd together.');
  }
  if (changes.notifyRareNearby && user.homeLat === null) {
    throw invalid('home_needed', 'Alerts for rare birds nearby need a home.');
  }
}

@Injectable()
export class UsersService {
  constructor(
    private readonly database: Database,
    private readonly photos: PhotosService,
  ) {}

  async get(id: string): Promise<User> {
    const user = await this.database.manager.findOneBy(UserEntity, { id });
    if (!user) throw notFound('account');
    return toUser(user);
  }

  update(id: string, changes: UserChanges): Promise<User> {
    return this.database.transaction(async (tx) => {
      if (changes.pushToken) {
        // A token stands for one phone, and so for whoever signed in on it last.
        await tx.lock(`push-token:${changes.pushToken}`);
        await tx.manager.update(
          UserEntity,
          { pushToken: changes.pushToken, id: Not(id) },
          { pushToken: null },
        );
      }
      const before = await tx.manager.findOne(UserEntity, {
        where: { id },
        lock: { mode: 'for_no_key_update' },
      });
      if (!before) throw notFound('account');
      const user: UserEntity = Object.assign(new UserEntity(), before, changes);
      assertConsistent(user, changes);
      if (changes.avatarId) await this.photos.claim(tx, id, changes.avatarId);

      const home =
        user.homeLat === null || user.homeLng === null ? null : { lat: user.homeLat, lng: user.homeLng };
      const derived = {
        searchName: foldName(user.displayName ?? ''),
        homeCells: home ? homeZoneCells(home) : [],
        notifyRareNearby: user.notifyRareNearby && home !== null,
      };
      await tx.manager.update(UserEntity, id, { ...changes, ...derived });
      if (before.avatarId !== user.avatarId) await this.photos.release(tx, before.avatarId);
      return toUser(Object.assign(user, derived));
    });
  }
}
