import { randomUUID } from 'node:crypto';
import { sql } from '../../src/database/database.ts';
import { ExternalReportsService } from '../../src/rare-feed/external-reports.service.ts';
import { BIRD, UTRECHT, type TestServer } from './index.ts';

/** Stores a rarity-4 report in Utrecht as a poll of the external feed would, and returns its radar item id. */
export async function createExternalReport({ app, database, clock }: TestServer): Promise<string> {
  const sourceKey = randomUUID();
  await app
    .get(ExternalReportsService)
    .storeItems([
      {
        sourceKey,
        speciesId: BIRD.rarity4,
        observedAt: clock.now(),
        count: 1,
        ...UTRECHT,
        placeName: 'Utrecht',
        isPrivateLocation: false,
        isConfirmed: true,
      },
    ]);
  const report = await database.row<{ id: string }>(
    sql`SELECT radar_item_id AS id FROM external_report WHERE source_key = ${sourceKey}`,
  );
  if (!report) throw new Error(`No external_report has source_key ${sourceKey}`);
  return report.id;
}
