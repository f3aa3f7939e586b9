import { z } from 'zod';
import { queryNumber, type Language } from './common.ts';

export const SPECIES_GROUPS = [
  'wildfowl',
  'waders',
  'raptors',
  'gulls',
  'herons',
  'divers',
  'seabirds',
  'gamebirds',
  'owls',
  'pigeons',
  'woodpeckers',
  'swallows',
  'larks',
  'thrushes',
  'warblers',
  'tits',
  'crows',
  'finches',
] as const;
export type SpeciesGroup = (typeof SPECIES_GROUPS)[number];

export const SPECIES_STATUSES = ['resident', 'summer', 'winter', 'passage', 'vagrant', 'exotic'] as const;
export type SpeciesStatus = (typeof SPECIES_STATUSES)[number];

export const speciesIdSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9-]+$/, 'Not a species id');

export const speciesIdOf = (sciName: string) => sciName.toLowerCase().replace(/[^a-z]+/g, '-');

/** What the app carries for every taxon, so that it works offline from the first launch. */
export const speciesFactsSchema = z.object({
  id: speciesIdSchema,
  sciName: z.string(),
  nameNl: z.string(),
  nameEn: z.string(),
  aliases: z.array(z.string()),
  group: z.enum(SPECIES_GROUPS),
  family: z.string(),
  taxonOrder: z.int(),
  rarity: z.int().min(1).max(5),
  status: z.array(z.enum(SPECIES_STATUSES)),
  redList: z
    .enum(['near threatened', 'vulnerable', 'endangered', 'critically endangered', 'lost as breeder'])
    .nullable(),
  externalCode: z.string().describe('The eBird species code'),
  nestSensitive: z.boolean(),
  monthlyPct: z
    .array(z.number())
    .describe('Share of Dutch checklists, January to December; empty if unknown'),
});
export type SpeciesFacts = z.infer<typeof speciesFactsSchema>;

/** Media addresses are relative to the server. Pictures take `?width=` with one of `PICTURE_WIDTHS`. */
export const speciesSummarySchema = speciesFactsSchema.extend({
  illustrationUrls: z.array(z.string()),
  photoUrls: z.array(z.string()),
  soundUrls: z.array(z.string()),
});
export type SpeciesSummary = z.infer<typeof speciesSummarySchema>;

export const PICTURE_WIDTHS = [240, 480, 960] as const;

export const mediaQuerySchema = z.object({
  width: queryNumber(z.literal(PICTURE_WIDTHS))
    .optional()
    .describe('Scales a picture down to fit a square of 240, 480 or 960 pixels'),
});
export type MediaQuery = z.infer<typeof mediaQuerySchema>;

export const mediaKindSchema = z.enum(['illustration', 'photo', 'sound']);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const speciesMediaSchema = z
  .object({
    kind: mediaKindSchema,
    url: z.string().describe('Relative to the server'),
    caption: z.object({ nl: z.string(), en: z.string() }).describe('Empty strings if there is none'),
    author: z.string(),
    licence: z.string(),
    sourceUrl: z.string().nullable(),
    edited: z.boolean().describe('The file differs from the original at sourceUrl'),
    note: z.string().describe('A remark on provenance, shown with the credits'),
  })
  .meta({ id: 'SpeciesMedia' });
export type SpeciesMedia = z.infer<typeof speciesMediaSchema>;

const guideTextSchema = z.object({ appearance: z.string(), habitat: z.string(), status: z.string() });
export const speciesDescriptionSchema = z.object({ nl: guideTextSchema, en: guideTextSchema });
export type SpeciesDescription = z.infer<typeof speciesDescriptionSchema>;

export const speciesSchema = speciesSummarySchema
  .extend({
    description: speciesDescriptionSchema,
    media: z.array(speciesMediaSchema).describe('Every plate, photo and sound, with its credits'),
  })
  .meta({ id: 'Species' });
export type Species = z.infer<typeof speciesSchema>;

/** `summary` omits `description` and `media`, which keeps the list small enough for the phone's cache. */
export const speciesQuerySchema = z.object({ view: z.enum(['full', 'summary']).default('full') });
export type SpeciesQuery = z.infer<typeof speciesQuerySchema>;

export const speciesName = (species: Pick<SpeciesFacts, 'nameNl' | 'nameEn'>, language: Language) =>
  language === 'nl' ? species.nameNl : species.nameEn;

export const speciesSearchNames = ({ nameNl, nameEn, sciName, aliases }: SpeciesFacts) => ({
  names: [nameNl, nameEn, sciName],
  aliases,
});

/** An escape has rarity 1 so that it raises no alert and wins no cup, not because it is common. */
export const isEscape = ({ status, rarity }: Pick<SpeciesFacts, 'status' | 'rarity'>) =>
  rarity === 1 && status.includes('exotic') && !status.includes('resident');
