import { AccountModule } from './account/account.module.ts';
import { AlertsModule } from './alerts/alerts.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { CupsModule } from './cups/cups.module.ts';
import { ExportsModule } from './exports/exports.module.ts';
import { FeedModule } from './feed/feed.module.ts';
import { FriendsModule } from './friends/friends.module.ts';
import { IdentifyModule } from './identify/identify.module.ts';
import { ImportsModule } from './imports/imports.module.ts';
import { NotificationsModule } from './notifications/notifications.module.ts';
import { PagesModule } from './pages/pages.module.ts';
import { PasskeysModule } from './passkeys/passkeys.module.ts';
import { PeopleModule } from './people/people.module.ts';
import { PhotosModule } from './photos/photos.module.ts';
import { RadarModule } from './radar/radar.module.ts';
import { RareFeedModule } from './rare-feed/rare-feed.module.ts';
import { ReactionsModule } from './reactions/reactions.module.ts';
import { ReportsModule } from './reports/reports.module.ts';
import { SightingsModule } from './sightings/sightings.module.ts';
import { SpeciesModule } from './species/species.module.ts';
import { UsersModule } from './users/users.module.ts';
import { WishesModule } from './wishes/wishes.module.ts';

export const FEATURE_MODULES = [
  // Express matches routes in registration order, so the most requested one comes first.
  RadarModule,
  AccountModule,
  AlertsModule,
  AuthModule,
  CupsModule,
  ExportsModule,
  FeedModule,
  FriendsModule,
  IdentifyModule,
  ImportsModule,
  NotificationsModule,
  PagesModule,
  PasskeysModule,
  PeopleModule,
  PhotosModule,
  RareFeedModule,
  ReactionsModule,
  ReportsModule,
  SightingsModule,
  SpeciesModule,
  UsersModule,
  WishesModule,
];
