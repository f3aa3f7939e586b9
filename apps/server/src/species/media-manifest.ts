import { mediaKindSchema } from '@kievit/domain';
import { z } from 'zod';
import { parseCsv } from '../content/data-files.ts';

/** The manifest's name inside `CONTENT_DIR/media`. */
export const MANIFEST_FILE = 'manifest.csv';

const PICTURE_EXTENSION = /\.(webp|jpe?g|png)$/;
/** The formats that both iOS and Android decode. */
const SOUND_EXTENSION = /\.(mp3|m4a|aac|wav|flac)$/;

const yesNoSchema = z.enum(['yes', 'no']);

/** One row of the manifest. Every row that passes also satisfies the constraints of `species_media`. */
export const manifestRowSchema = z
  .object({
    sciName: z.string().min(1),
    kind: mediaKindSchema,
    file: z.string().regex(/^[\w-]+\/[\w-]+\.[a-z0-9]+$/, 'Must have the form directory/name.extension'),
    author: z.string().min(1),
    licence: z.string().min(1),
    sourceUrl: z.string().regex(/^(https?:\/\/.+)?$/, 'Must be empty or an http(s) URL'),
    origin: z.string(),
    nonCommercial: yesNoSchema,
    note: z.string(),
    /** Without this column, every file counts as edited. */
    edited: yesNoSchema.optional(),
  })
  .refine(({ kind, file }) => (kind === 'sound' ? SOUND_EXTENSION : PICTURE_EXTENSION).test(file), {
    path: ['file'],
    error: 'The extension is not supported for this kind',
  })
  .refine(({ licence, nonCommercial }) => nonCommercial === 'yes' || !licence.includes('-NC'), {
    path: ['nonCommercial'],
    error: 'Must be "yes" for an NC licence',
  });
export type ManifestRow = z.infer<typeof manifestRowSchema>;

export const parseManifest = (csv: string) => parseCsv(csv, manifestRowSchema);
