import { Module, StandardSchemaValidationPipe, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { SessionGuard } from './auth/session.guard.ts';
import { CoreModule, type ServerParts } from './core/core.module.ts';
import { FEATURE_MODULES } from './features.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { RateLimitGuard, rateLimitModule } from './http/rate-limit.ts';
import { invalid } from './http/refusal.ts';
import type { Settings } from './settings.ts';

const FAULTS_SHOWN = 5;

const validation = new StandardSchemaValidationPipe({
  exceptionFactory: (issues) => {
    const faults = issues.slice(0, FAULTS_SHOWN).map(({ path = [], message }) => {
      const field = path.map((step) => String(typeof step === 'object' ? step.key : step)).join('.');
      return field ? `${field}: ${message}` : message;
    });
    return invalid('invalid', faults.join('; '));
  },
});

@Module({})
export class AppModule {
  static with(settings: Settings, parts: ServerParts): DynamicModule {
    return {
      module: AppModule,
      imports: [CoreModule.with(settings, parts), rateLimitModule(), ...FEATURE_MODULES],
      providers: [
        { provide: APP_GUARD, useClass: SessionGuard },
        { provide: APP_GUARD, useClass: RateLimitGuard },
        { provide: APP_PIPE, useValue: validation },
        { provide: APP_FILTER, useClass: ErrorFilter },
      ],
    };
  }
}
