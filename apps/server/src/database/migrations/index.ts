import { AccountsAndSightings1799300000000 } from './1799300000000-accounts-and-sightings.ts';
import { Radar1799300000001 } from './1799300000001-radar.ts';
import { People1799300000002 } from './1799300000002-people.ts';
import { Feed1799300000003 } from './1799300000003-feed.ts';
import { Cups1799300000004 } from './1799300000004-cups.ts';
import { Notifications1799300000005 } from './1799300000005-notifications.ts';
import { Passkeys1799300000006 } from './1799300000006-passkeys.ts';
import { SpeciesMedia1799300000007 } from './1799300000007-species-media.ts';
import { Imports1799300000008 } from './1799300000008-imports.ts';
import { LogbookTotals1799300000009 } from './1799300000009-logbook-totals.ts';
import { TimelineIndex1799400000000 } from './1799400000000-timeline-index.ts';
import { ImportDuplicates1799400000100 } from './1799400000100-import-duplicates.ts';
import { JobHeartbeats1799400000101 } from './1799400000101-job-heartbeats.ts';
import { ImportOrigins1799500000100 } from './1799500000100-import-origins.ts';
import { ShardedTextIndex1799600000000 } from './1799600000000-sharded-text-index.ts';

/** In order. A released migration never changes: add another. */
export const MIGRATIONS = [
  AccountsAndSightings1799300000000,
  Radar1799300000001,
  People1799300000002,
  Feed1799300000003,
  Cups1799300000004,
  Notifications1799300000005,
  Passkeys1799300000006,
  SpeciesMedia1799300000007,
  Imports1799300000008,
  LogbookTotals1799300000009,
  TimelineIndex1799400000000,
  ImportDuplicates1799400000100,
  JobHeartbeats1799400000101,
  ImportOrigins1799500000100,
  ShardedTextIndex1799600000000,
];
