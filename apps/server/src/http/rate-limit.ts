import { MINUTE_MS } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ThrottlerGuard, ThrottlerModule } from '@nestjs/throttler';
import type { SessionRequest } from '../auth/session.guard.ts';
import { SETTINGS, type Settings } from '../settings.ts';

/** Puts a route under the lower limit for attempts to sign in. */
export const SignInAttempt = Reflector.createDecorator<undefined, true>({ transform: () => true });

export const rateLimitModule = () =>
  ThrottlerModule.forRootAsync({
    inject: [SETTINGS, Reflector],
    useFactory: (settings: Settings, reflector: Reflector) => ({
      errorMessage: 'Too many requests. Wait a minute and try again.',
      // The default key is a SHA-256 hash per request, which in-memory storage does not need.
      generateKey: (context, tracker) => `${context.getClass().name}.${context.getHandler().name} ${tracker}`,
      throttlers: [
        {
          ttl: MINUTE_MS,
          limit: (context) =>
            reflector.get<boolean>(SignInAttempt, context.getHandler())
              ? settings.SIGN_INS_PER_MINUTE
              : settings.REQUESTS_PER_MINUTE,
        },
      ],
    }),
  });

/** Counts per route and per account, so that people on one network do not share a limit. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  protected override async getTracker(request: SessionRequest): Promise<string> {
    return request.session?.userId ?? super.getTracker(request);
  }
}
