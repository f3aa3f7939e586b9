import {
  createParamDecorator,
  Injectable,
  UnauthorizedException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import { SessionsService, type Session } from './sessions.service.ts';

export type SessionRequest = Request & { session?: Session };

/** Opens a route or a controller to callers who are not signed in. */
export const Public = Reflector.createDecorator<undefined, true>({ transform: () => true });

function sessionOf(context: ExecutionContext): Session {
  const { session } = context.switchToHttp().getRequest<SessionRequest>();
  if (!session) throw new UnauthorizedException('Sign in first.');
  return session;
}

export const CurrentSession = createParamDecorator((_: unknown, context) => sessionOf(context));

/** The id of the signed-in caller. */
export const UserId = createParamDecorator((_: unknown, context) => sessionOf(context).userId);

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride<boolean>(Public, [context.getHandler(), context.getClass()]))
      return true;
    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.session = token ? await this.sessions.find(token) : undefined;
    return Boolean(sessionOf(context));
  }
}
