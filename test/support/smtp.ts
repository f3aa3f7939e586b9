import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** A real SMTP server on this computer, which keeps the raw messages that it accepts. */
export async function startSmtpServer(options: SMTPServerOptions) {
  const messages: string[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, done) {
      void text(stream).then((message) => {
        messages.push(message);
        done();
      });
    },
    ...options,
  });
  // A client that rejects the certificate hangs up, which is what some tests are after.
  smtp.on('error', () => undefined);
  const socket = smtp.listen(0, '127.0.0.1');
  await once(socket, 'listening');
  return {
    port: (socket.address() as AddressInfo).port,
    messages,
    stop: () =>
      new Promise<void>((resolve) => {
        smtp.close(resolve);
      }),
  };
}
