import { logUnhandledRejections } from '../core/logging.ts';
import type { PushSender } from '../core/push-sender.ts';
import { createServer } from '../create-server.ts';
import { createSmtpMailer } from '../mail/smtp-mailer.ts';
import { readSettings } from '../settings.ts';
import { productionSettingsSchema } from './production-settings.ts';

/** Validates `env`, starts listening and returns the listener's URL. SIGTERM and SIGINT shut it down gracefully. */
export async function startProductionServer(
  env: NodeJS.ProcessEnv,
  pushSender?: PushSender,
): Promise<string> {
  const settings = readSettings(productionSettingsSchema, env);
  const mailer = createSmtpMailer({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    from: settings.MAIL_FROM,
    user: settings.SMTP_USER,
    password: settings.SMTP_PASSWORD,
    ca: settings.SMTP_CA_FILE,
  });
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;
  const httpsOptions = cert === undefined ? undefined : { cert, key };

  const app = await createServer(
    settings,
    { mailer, pushSender },
    { httpsOptions, trustedProxies: settings.TRUSTED_PROXIES },
  );
  logUnhandledRejections();
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(settings.PORT, settings.HOST);
  return app.getUrl();
}
