import { addDays, amsterdamDay, DAY_MS } from '@kievit/domain';
import { storedPosition } from '@kievit/server/access/precision';
import { Database, sql } from '@kievit/server/database/database';
import { PhotosService } from '@kievit/server/photos/photos.service';
import { searchTextOf, SightingEntity } from '@kievit/server/sightings/sighting.entity';
import type { DevServer } from '../dev-server.ts';
import type { Birder } from './birders.ts';
import { buildOuting } from './outings.ts';
import { loadDemoPhoto } from './photos.ts';
import { seededChance } from './random.ts';

const HISTORY_DAYS = 400;
const PHOTOS_PER_BIRDER = 3;

type DemoSighting = ReturnType<typeof buildOuting>[number];

async function attachPhotos({ app, settings }: DevServer, sightings: DemoSighting[]): Promise<void> {
  const candidates = sightings.filter(({ id, note }) => seededChance(id).happens(note ? 0.8 : 0.1));
  await Promise.all(
    candidates.slice(-PHOTOS_PER_BIRDER).map(async ({ id, userId, speciesId }) => {
      const photo = await app
        .get(PhotosService)
        .store(userId, await loadDemoPhoto(settings.CONTENT_DIR, speciesId));
      await app.get(Database).manager.update(SightingEntity, id, { photoId: photo.id });
    }),
  );
}

/** Adds what the birder has seen since their latest sighting, or over the past year if they have none. */
export async function catchUpSightings(server: DevServer, birder: Birder, now: Date): Promise<void> {
  const database = server.app.get(Database);
  const known = await database.row<{ latest: Date | null; deleted: string[] }>(sql`
    SELECT max(observed_at) AS latest, ARRAY(SELECT id::text FROM deleted_sighting WHERE user_id = ${birder.id}) AS deleted
    FROM sighting WHERE user_id = ${birder.id}`);
  const since = known?.latest ?? new Date(now.getTime() - HISTORY_DAYS * DAY_MS);

  const today = amsterdamDay(now);
  const outings: DemoSighting[] = [];
  for (let day = amsterdamDay(since); day <= today; day = addDays(day, 1)) {
    outings.push(...buildOuting(birder, day, day >= addDays(today, -7)));
  }
  const sightings = outings.filter(
    ({ id, observedAt }) => observedAt > since && observedAt <= now && !known?.deleted.includes(id),
  );
  if (sightings.length === 0) return;

  const rows = sightings.map((sighting) => ({
    ...sighting,
    ...storedPosition(sighting),
    searchText: searchTextOf(sighting),
    source: 'app' as const,
    createdAt: sighting.observedAt,
    updatedAt: now,
  }));
  await database.manager
    .createQueryBuilder()
    .insert()
    .into(SightingEntity)
    .values(rows)
    .orIgnore()
    .updateEntity(false)
    .execute();
  await attachPhotos(server, sightings.slice(-60));
}
