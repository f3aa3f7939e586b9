import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { settingsSchema } from '../settings.ts';

const portSchema = z.coerce.number().int().min(1).max(65_535);

/** Accepts a file path and outputs the file's text. */
const textFileSchema = z.string().transform((filePath, context) => {
  try {
    return readFileSync(filePath, 'utf8');
  } catch (error) {
    context.addIssue({ code: 'custom', message: (error as Error).message });
    return '';
  }
});

const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: ({ input }) => `"${String(input)}" is not an IP address or a CIDR range`,
});

const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(z.array(proxyAddressSchema));

const isHttpsOrAbsent = (url: string | undefined) => url === undefined || url.startsWith('https://');
const HTTPS_REQUIRED = 'Must be an https:// URL';

/** The server's settings, plus the listener, TLS and SMTP settings that only production needs. */
export const productionSettingsSchema = settingsSchema
  .extend({
    PUBLIC_URL: settingsSchema.shape.PUBLIC_URL.refine(isHttpsOrAbsent, HTTPS_REQUIRED),
    RARE_FEED_URL: settingsSchema.shape.RARE_FEED_URL.refine(isHttpsOrAbsent, HTTPS_REQUIRED),
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(3000),
    TLS_CERT_FILE: textFileSchema.optional(),
    TLS_KEY_FILE: textFileSchema.optional(),
    TRUSTED_PROXIES: proxyListSchema.default([]),
    SMTP_HOST: z.string(),
    SMTP_PORT: portSchema.default(587),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    SMTP_CA_FILE: textFileSchema.optional(),
    MAIL_FROM: z.string(),
  })
  .refine(({ TLS_CERT_FILE, TRUSTED_PROXIES }) => TLS_CERT_FILE !== undefined || TRUSTED_PROXIES.length > 0, {
    path: ['TLS_CERT_FILE'],
    error: 'Missing. Set it, or set TRUSTED_PROXIES to the proxy that terminates TLS',
  })
  .refine(
    ({ TLS_CERT_FILE, TLS_KEY_FILE }) => (TLS_CERT_FILE === undefined) === (TLS_KEY_FILE === undefined),
    {
      path: ['TLS_KEY_FILE'],
      error: 'TLS_CERT_FILE and TLS_KEY_FILE must be set together',
    },
  );
