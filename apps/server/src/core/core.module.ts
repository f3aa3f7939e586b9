import { Module, type DynamicModule } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import type { DestinationStream } from 'pino';
import { databaseOptions, openMigrated } from '../database/connection.ts';
import { Database } from '../database/database.ts';
import { Mailer } from '../mail/mailer.ts';
import { SETTINGS, type Settings } from '../settings.ts';
import { Clock } from './clock.ts';
import { Events } from './events.ts';
import { HealthController } from './health.controller.ts';
import { Jobs } from './jobs.ts';
import { PUSH_SENDER, type PushSender } from './push-sender.ts';

/** The outside parts that an entry point hands in. */
export interface ServerParts {
  mailer: Mailer;
  pushSender?: PushSender;
  clock?: Clock;
  /** Standard output unless given. */
  logDestination?: DestinationStream;
}

/** What every feature may inject without importing a module. */
@Module({})
export class CoreModule {
  static with(settings: Settings, parts: ServerParts): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: Mailer, useValue: parts.mailer },
      { provide: PUSH_SENDER, useValue: parts.pushSender ?? null },
      { provide: Clock, useValue: parts.clock ?? new Clock() },
      Database,
      Events,
      Jobs,
    ];
    return {
      module: CoreModule,
      global: true,
      imports: [
        TypeOrmModule.forRootAsync({
          useFactory: () => ({ ...databaseOptions(settings), autoLoadEntities: true, toRetry: () => false }),
          dataSourceFactory: (options) => openMigrated(options ?? databaseOptions(settings)),
        }),
      ],
      controllers: [HealthController],
      providers,
      exports: providers,
    };
  }
}
