import { SqlMigration } from './sql-migration.ts';

export class Notifications1799300000005 extends SqlMigration {
  readonly sql = `
    CREATE TABLE notification (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES app_user ON DELETE CASCADE,
      kind text NOT NULL,
      created_at timestamptz(3) NOT NULL,
      read_at timestamptz(3),
      push_state text NOT NULL DEFAULT 'pending' CHECK (push_state IN ('pending', 'held', 'sent', 'skipped')),
      sent_at timestamptz(3),
      deduplicate_until timestamptz(3),
      species_id text COLLATE "C",
      actor_id uuid REFERENCES app_user ON DELETE CASCADE,
      sighting_id uuid REFERENCES sighting ON DELETE CASCADE,
      comment_id uuid REFERENCES comment ON DELETE CASCADE,
      cup_id uuid REFERENCES cup ON DELETE CASCADE,
      -- SET NULL keeps the row, so that deleting and recreating its subject causes no second push.
      radar_item_id uuid REFERENCES radar_item ON DELETE SET NULL,
      friendship_id uuid REFERENCES friendship ON DELETE SET NULL
    );

    -- The guarantee of one alert per user and species: deduplicate_until is cleared only once it has passed.
    CREATE UNIQUE INDEX notification_one_alert_per_species ON notification (species_id, user_id)
      WHERE deduplicate_until IS NOT NULL;
    CREATE UNIQUE INDEX notification_one_per_radar_item ON notification (radar_item_id, user_id, species_id)
      WHERE radar_item_id IS NOT NULL;
    CREATE UNIQUE INDEX notification_one_per_like ON notification (sighting_id, actor_id) WHERE kind = 'like';
    CREATE UNIQUE INDEX notification_one_per_highlight ON notification (sighting_id, species_id, user_id)
      WHERE kind IN ('friendLifer', 'friendRarity');
    CREATE UNIQUE INDEX notification_one_per_cup_result ON notification (cup_id, user_id)
      WHERE kind = 'cupFinished';

    CREATE INDEX notification_by_user ON notification (user_id, created_at, id);
    CREATE INDEX notification_unread ON notification (user_id, created_at, id) WHERE read_at IS NULL;
    CREATE INDEX notification_pending ON notification (created_at) WHERE push_state = 'pending';
    CREATE INDEX notification_held ON notification (user_id) WHERE push_state = 'held';
    CREATE INDEX notification_by_actor ON notification (actor_id) WHERE actor_id IS NOT NULL;
    CREATE INDEX notification_by_sighting ON notification (sighting_id, created_at) WHERE sighting_id IS NOT NULL;
    CREATE INDEX notification_by_comment ON notification (comment_id) WHERE comment_id IS NOT NULL;
    CREATE INDEX notification_by_cup ON notification (cup_id) WHERE cup_id IS NOT NULL;
    CREATE INDEX notification_by_friendship ON notification (friendship_id) WHERE friendship_id IS NOT NULL;

    -- Sightings and external items whose recipients are not all notified yet. graphile-worker keeps the job
    -- of a killed process locked for four hours, so recovery after a crash reads this table.
    CREATE TABLE pending_fan_out (report_id uuid PRIMARY KEY);

    CREATE INDEX app_user_rare_nearby ON app_user (radar_radius_km, home_lat, home_lng) WHERE notify_rare_nearby;

    CREATE TABLE external_report (
      radar_item_id uuid PRIMARY KEY REFERENCES radar_item ON DELETE CASCADE,
      source_key text NOT NULL UNIQUE,
      is_confirmed boolean NOT NULL
    );
  `;
}
