import {
  applyDecorators,
  createParamDecorator,
  Injectable,
  UnauthorizedException,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiSecurity } from '@nestjs/swagger';
import type { Request } from 'express';
import { SessionsService, type Session } from './sessions.service.ts';

export type SessionRequest = Request & { session?: Session };

const IsPublic = Reflector.createDecorator<undefined, true>({ transform: () => true });

/** Exempts a route or a controller from authentication. OpenAPI expresses that as an empty security requirement. */
export const Public = () => applyDecorators(IsPublic(), ApiSecurity({}));

export function getSession(context: ExecutionContext): Session {
  const { session } = context.switchToHttp().getRequest<SessionRequest>();
  if (!session) throw new UnauthorizedException('Sign in first.');
  return session;
}

export const CurrentSession = createParamDecorator((_: unknown, context) => getSession(context));

/** The id of the signed-in caller. */
export const UserId = createParamDecorator((_: unknown, context) => getSession(context).userId);

@Injectable()
export class SessionGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    if (this.reflector.getAllAndOverride<boolean>(IsPublic, [context.getHandler(), context.getClass()]))
      return true;
    const request = context.switchToHttp().getRequest<SessionRequest>();
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.session = token ? await this.sessions.find(token) : undefined;
    return Boolean(getSession(context));
  }
}
