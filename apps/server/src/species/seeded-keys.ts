import { sql, type Transaction } from '../database/database.ts';

/** Records `keys` as seeded and returns those that were not recorded before. Insert only those rows. */
export async function claimUnseededKeys(
  tx: Transaction,
  tableName: 'species' | 'species_media',
  keys: string[],
): Promise<Set<string>> {
  // Serializes servers that start together.
  await tx.lock('seed-catalogue');
  const rows = await tx.rows<{ key: string }>(sql`
    INSERT INTO seeded_key (table_name, key) SELECT ${tableName}, unnest(${keys}::text[])
    ON CONFLICT DO NOTHING RETURNING key`);
  return new Set(rows.map(({ key }) => key));
}
