import { DAY_MS, type Page, type Sighting } from '@kievit/domain';
import type { FeedItem, FeedMap, FeedQuery } from '@kievit/domain/feed';
import { Injectable } from '@nestjs/common';
import { placeNameOf } from '../access/precision.ts';
import { friendIds, maySeeSighting } from '../access/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Database, sql } from '../database/database.ts';
import { olderThan, PAGE_SIZE, toPage } from '../http/paging.ts';
import { selectSightings, toSighting, type SightingRow } from '../sightings/sighting.view.ts';
import { buildFeedMapQuery, type FeedMapRow } from './feed-map.query.ts';
import { buildFeedQuery, type FeedColumns } from './feed.query.ts';

const MAP_WINDOW_MS = 7 * DAY_MS;
const SPECIES_WINDOW_MS = 90 * DAY_MS;

const getCursorKey = ({ observedAt, id }: Sighting) => [observedAt, id];

@Injectable()
export class FeedService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async listFeed(viewerId: string, query: FeedQuery): Promise<Page<FeedItem>> {
    const rows = await this.database.prepared<SightingRow & FeedColumns>(buildFeedQuery(viewerId, query));
    const items = rows.map((row) => toSighting<FeedColumns>(row, viewerId));
    return toPage(items, getCursorKey, query.limit);
  }

  async getMap(viewerId: string): Promise<FeedMap> {
    const rows = await this.database.prepared<FeedMapRow>(
      buildFeedMapQuery(viewerId, this.clock.ago(MAP_WINDOW_MS)),
    );
    return {
      items: rows.map(({ cell, total: _total, ...item }) => ({
        ...item,
        placeName: placeNameOf({ cell, placeName: item.placeName }),
      })),
      total: rows[0]?.total ?? 0,
    };
  }

  /** Each friend's latest sighting of the species within `SPECIES_WINDOW_MS`, newest first. */
  async listSpeciesSightings(viewerId: string, speciesId: string, cursor?: string): Promise<Page<Sighting>> {
    const latestIds = sql`
      SELECT latest.id FROM (${friendIds(viewerId)}) friend CROSS JOIN LATERAL (
        SELECT s.id, s.observed_at FROM sighting s
        WHERE s.user_id = friend.id AND s.species_id = ${speciesId}
          AND s.observed_at > ${this.clock.ago(SPECIES_WINDOW_MS)} AND ${maySeeSighting(viewerId, 's')}
        ORDER BY s.observed_at DESC, s.created_at DESC LIMIT 1) latest
      WHERE ${olderThan(cursor, sql`latest.observed_at, latest.id`)}
      ORDER BY latest.observed_at DESC, latest.id DESC LIMIT ${PAGE_SIZE + 1}`;
    const rows = await this.database.rows<SightingRow>(sql`
      ${selectSightings(viewerId, { where: sql`s.id = ANY (ARRAY(${latestIds}))` })}
      ORDER BY s.observed_at DESC, s.id DESC`);
    const sightings = rows.map((row) => toSighting(row, viewerId));
    return toPage(sightings, getCursorKey);
  }
}
