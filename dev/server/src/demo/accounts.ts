import { DAY_MS, foldName } from '@kievit/domain';
import { Database, sql } from '@kievit/server/database/database';
import type { DevServer } from '../dev-server.ts';
import { BIRDERS, type Birder } from './birders.ts';

const WISH_BIRDS = [
  'luscinia-svecica',
  'alcedo-atthis',
  'botaurus-stellaris',
  'bombycilla-garrulus',
  'upupa-epops',
  'haliaeetus-albicilla',
];

/** Makes the demo accounts that do not exist yet, and returns those that are still in use. */
export async function seedAccounts(
  { app }: DevServer,
  now: Date,
): Promise<{ active: Birder[]; isFirstRun: boolean }> {
  const database = app.get(Database);
  const birders = Object.values(BIRDERS);
  const joinedAt = new Date(now.getTime() - 420 * DAY_MS);
  let created = 0;
  for (const { id, email, displayName } of birders) {
    const wishes = await database.rows(sql`
      WITH created AS (
        INSERT INTO app_user (id, email, display_name, search_name, created_at)
        VALUES (${id}, ${email}, ${displayName}, ${foldName(displayName)}, ${joinedAt}) ON CONFLICT DO NOTHING RETURNING id)
      INSERT INTO wish_bird (user_id, species_id, added_at)
      SELECT id, unnest(${WISH_BIRDS}::text[]), ${joinedAt} FROM created RETURNING species_id`);
    if (wishes.length > 0) created += 1;
  }
  const inUse = await database.rows<{ id: string }>(
    sql`SELECT id FROM app_user WHERE id = ANY (${birders.map(({ id }) => id)}) AND deletion_requested_at IS NULL`,
  );
  return {
    active: birders.filter(({ id }) => inUse.some((row) => row.id === id)),
    isFirstRun: created === birders.length,
  };
}
