import { createScratchDatabase } from '@kievit/dev-server/databases';
import { afterAll, expect, it } from 'vitest';
import { databaseOptions, openMigrated } from '../src/database/connection.ts';
import { ImportDuplicates1799400000100 } from '../src/database/migrations/1799400000100-import-duplicates.ts';
import { MIGRATIONS } from '../src/database/migrations/index.ts';

/** `place_name` describes each sighting. */
const INSERT_IMPORTED_SIGHTINGS = `
  INSERT INTO species (id, sci_name, name_nl, name_en, species_group, family, taxon_order, rarity, external_code,
    appearance_nl, habitat_nl, status_nl, appearance_en, habitat_en, status_en)
  VALUES ('owl', '', '', '', 'owls', '', 1, 1, '', '', '', '', '', '', '');
  INSERT INTO app_user (email) VALUES ('anna@kievit.example');
  INSERT INTO import_batch
  SELECT gen_random_uuid(), id, unnest(ARRAY['idApp', 'recordingSiteB']), '', 0, 0, 0, 0, '{}', now() FROM app_user;

  INSERT INTO sighting (id, user_id, import_batch_id, place_name, observed_at, created_at, updated_at,
    species_id, count, visibility, source, lat, lng, cell_lat, cell_lng, cell)
  SELECT gen_random_uuid(), user_id, id, place_name, observed_at::timestamptz, now(), now() + edit_delay::interval,
    'owl', 1, 'private', 'import', 52, 5, 52, 5, 1
  FROM import_batch JOIN (VALUES
    ('Merlin', 'idApp', '2020-06-15T10:00Z', '0'),
    ('Merlin, edited', 'idApp', '2020-06-15T10:00Z', '1 hour'),
    ('Another table with times', 'idApp', '2020-06-15T06:30Z', '0'),
    ('Another table with times, edited', 'idApp', '2020-06-15T06:30Z', '1 hour'),
    ('Merlin, edited time', 'idApp', '2020-06-15T06:30Z', '1 hour'),
    ('eBird', 'recordingSiteB', '2020-06-15T10:00Z', '0'),
    ('eBird, edited', 'recordingSiteB', '2020-06-15T10:00Z', '1 hour')
  ) AS r(place_name, source_kind, observed_at, edit_delay) USING (source_kind);

  UPDATE sighting SET lat = NULL, lng = NULL, cell_lat = NULL, cell_lng = NULL, cell = NULL
  WHERE place_name = 'Merlin, edited time'`;

const SELECT_SIGHTINGS = 'SELECT id, place_name, observed_at, lat, lng, updated_at FROM sighting ORDER BY id';

const scratchDatabase = await createScratchDatabase('test');
const options = databaseOptions({ DATABASE_URL: scratchDatabase.url, DATABASE_POOL_SIZE: 2 });
const migrations = MIGRATIONS.slice(0, MIGRATIONS.indexOf(ImportDuplicates1799400000100));
const previous = await openMigrated({ ...options, migrations });
await previous.query(INSERT_IMPORTED_SIGHTINGS);
const previousSightings: unknown = await previous.query(SELECT_SIGHTINGS);
await previous.destroy();
const upgraded = await openMigrated(options);

afterAll(async () => {
  await upgraded.destroy();
  await scratchDatabase.drop();
});

it('keeps the imported sightings of release 1.0.0', async () => {
  expect(await upgraded.query(SELECT_SIGHTINGS)).toEqual(previousSightings);
});

it('marks only the unedited Merlin positions of release 1.0.0 as estimated', async () => {
  expect(await upgraded.query('SELECT place_name FROM sighting WHERE is_position_estimated')).toEqual([
    { place_name: 'Merlin' },
  ]);
});

it('stores an origin only for the edited Merlin sightings', async () => {
  const occurrence = {
    speciesId: 'owl',
    observedAtMs: Date.parse('2020-06-15T10:00Z'),
    lat: null,
    lng: null,
  };
  expect(
    await upgraded.query(
      'SELECT place_name, occurrence FROM import_origin JOIN sighting ON id = sighting_id ORDER BY place_name',
    ),
  ).toEqual([
    { place_name: 'Merlin, edited', occurrence },
    { place_name: 'Merlin, edited time', occurrence },
  ]);
});
