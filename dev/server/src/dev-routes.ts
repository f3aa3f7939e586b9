import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Request } from 'express';
import type { Mailbox, PushBox } from './stand-ins.ts';

const queryText = ({ query }: Request, name: string) =>
  typeof query[name] === 'string' ? query[name] : undefined;

/** The windows on the stand-ins. The production entry has none of these. */
export function addStandInRoutes(app: NestExpressApplication, mailbox: Mailbox, pushes: PushBox): void {
  const express = app.getHttpAdapter().getInstance();
  express.get('/dev/mail', (request, response) =>
    response.json({ items: mailbox.to(queryText(request, 'to')) }),
  );
  express.get('/dev/pushes', (request, response) =>
    response.json({ items: pushes.to(queryText(request, 'token')) }),
  );
}
