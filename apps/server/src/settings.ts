import { resolve } from 'node:path';
import { z } from 'zod';

const folder = z
  .string()
  .min(1)
  .transform((path) => resolve(path));
const wholeNumber = (min: number) => z.coerce.number().int().min(min);
const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'Must be a SHA-256 fingerprint: 32 colon-separated hex bytes');
const fingerprintListSchema = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(fingerprintSchema));

/** Every setting of the server, under the name of its environment variable. */
export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Must be a postgres:// address'),
  DATABASE_POOL_SIZE: wholeNumber(2).default(10),
  SECRET: z.string().min(32),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  MEDIA_DIR: folder,
  CONTENT_DIR: folder,
  NON_COMMERCIAL_MEDIA: z.stringbool().default(true),
  STAFF_EMAIL: z.email(),
  REQUESTS_PER_MINUTE: wholeNumber(1).default(3000),
  SIGN_INS_PER_MINUTE: wholeNumber(1).default(200),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  RARE_FEED_URL: z.url({ protocol: /^https?$/ }).optional(),
  RARE_FEED_TOKEN: z.string().optional(),
  RARE_FEED_CREDIT: z.string().optional(),
  APPLE_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'Must be <team ID>.<bundle identifier>')
    .optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_FINGERPRINTS: fingerprintListSchema.default([]),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The injection token of `Settings`. */
export const SETTINGS = Symbol('Settings');

export class SettingsError extends Error {}

/** Reads settings from environment variables, of which an empty one counts as absent. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  env: Record<string, string | undefined>,
) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = schema.safeParse(given, {
    error: ({ input }) => (input === undefined ? 'Missing' : undefined),
  });
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new SettingsError(['Kievit cannot start with these settings:', ...faults].join('\n'));
}
