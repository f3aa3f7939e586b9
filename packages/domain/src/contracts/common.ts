import { z } from 'zod';
import { LIMITS } from '../rules/limits.ts';

export const idSchema = z.uuid().toLowerCase();
export const instantSchema = z.iso.datetime({ offset: true });
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const LANGUAGES = ['nl', 'en'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const isStorable = (text: string) => !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);

/** Text that a user typed, trimmed. Every free-text input goes through this. */
export const textSchema = (max: number, min = 0) =>
  z.string().trim().min(min).max(max).refine(isStorable, 'Contains a character that is not text');

/** A name that other users see. Rejects control characters, bidirectional overrides and invisible names. */
export const createNameSchema = ({ min, max }: { min: number; max: number }) =>
  textSchema(max, min)
    .regex(/^[^\p{Cc}\u202a-\u202e\u2066-\u2069]*$/u, 'Must be one line of plain text')
    .refine((name) => /[^\s\p{Cf}]/u.test(name), 'Must contain a visible character');

export const searchTextSchema = textSchema(LIMITS.searchLength);

/** A number in a query string. Unlike plain coercion, it does not read an empty value as zero. */
export const queryNumber = <Schema extends z.ZodType<number, number>>(schema: Schema) =>
  z.string().trim().min(1).transform(Number).pipe(schema);

export const pageQuerySchema = z.object({ cursor: z.string().max(300).optional() });
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageSchema = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const errorSchema = z.object({ code: z.string(), message: z.string() }).meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorSchema>;
