import { SECOND_MS } from '@kievit/domain';
import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer.ts';

export interface SmtpSettings {
  host: string;
  port: number;
  from: string;
  user?: string;
  password?: string;
  /** A private certificate authority to trust, as PEM. */
  ca?: string;
}

const IMPLICIT_TLS_PORT = 465;
/** Shorter than the 15 seconds after which the app offers a retry. */
const TIMEOUT_MS = 10 * SECOND_MS;

/** Sends nothing to a server that cannot prove itself over TLS. */
export function createSmtpMailer({ host, port, from, user, password, ca }: SmtpSettings): Mailer {
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: true,
    tls: { ca },
    auth: user ? { user, pass: password } : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
