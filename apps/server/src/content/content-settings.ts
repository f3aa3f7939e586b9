import { join } from 'node:path';
import { z } from 'zod';
import { readSettings, settingsSchema } from '../settings.ts';

const CHECKOUT_CONTENT_DIRECTORY = join(import.meta.dirname, '../../../../content');

const contentSettingsSchema = z.object({
  CONTENT_DIR: settingsSchema.shape.CONTENT_DIR.default(CHECKOUT_CONTENT_DIRECTORY),
  NON_COMMERCIAL_MEDIA: settingsSchema.shape.NON_COMMERCIAL_MEDIA,
});

/** The settings of the command-line tools, which need no database or secret. */
export const readContentSettings = (env: NodeJS.ProcessEnv) => readSettings(contentSettingsSchema, env);
