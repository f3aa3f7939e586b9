import { z } from 'zod';
import {
  idSchema,
  instantSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  textSchema,
} from '../contracts/common.ts';
import { sightingFieldsSchema, visibilitySchema } from '../contracts/sightings.ts';
import { speciesIdSchema } from '../contracts/species.ts';
import { LIMITS } from '../rules/limits.ts';

/** Waarneming.nl, eBird and Merlin, in that order. */
export const SOURCE_KINDS = ['recordingSiteA', 'recordingSiteB', 'idApp'] as const;
export const sourceKindSchema = z.enum(SOURCE_KINDS);
export type SourceKind = z.infer<typeof sourceKindSchema>;

/** Reasons that mean a row could not be parsed, as opposed to a valid row that is excluded by a rule. */
export const PARSE_FAILURES = [
  'malformedRow',
  'missingName',
  'invalidDate',
  'invalidTime',
  'invalidCount',
  'invalidPosition',
  'invalidBoolean',
] as const;
export type ParseFailure = (typeof PARSE_FAILURES)[number];

/** These values are stored in `import_row.reason`, so they can be added to but not renamed. */
const skipReasonSchema = z.enum([
  'unknownSpecies',
  'notBird',
  'spuh',
  'slash',
  'hybrid',
  'domestic',
  'escape',
  'uncertain',
  'zeroCount',
  'inFuture',
  'mergedIntoPreviousRow',
  ...PARSE_FAILURES,
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

/** The maximum length of a taxon name, a file name or a quoted cell value. */
export const MAX_LABEL_LENGTH = 200;
const labelSchema = textSchema(MAX_LABEL_LENGTH);
const rowNumberSchema = z.int32().min(1).describe('The row number that a spreadsheet shows');

const importRowSchema = sightingFieldsSchema
  .pick({ observedAt: true, count: true, placeName: true, note: true })
  .extend({
    rowNumber: rowNumberSchema.optional().describe('Defaults to the 1-based index in rows'),
    speciesId: speciesIdSchema.nullable().describe('Null keeps the row with the batch for later mapping'),
    sourceName: labelSchema,
    commonName: labelSchema.optional(),
    lat: latitudeSchema.nullable().default(null),
    lng: longitudeSchema.nullable().default(null),
    visibility: visibilitySchema.default('private').describe('public is stored as friends'),
    isPositionEstimated: z.boolean().optional().describe('Duplicates are then matched by day'),
  })
  .refine(
    ({ lat, lng }) => (lat === null) === (lng === null),
    'lat and lng must both be set or both be null',
  );
export type ImportRow = z.infer<typeof importRowSchema>;

export const skippedRowSchema = z
  .object({
    rowNumber: rowNumberSchema,
    sourceName: labelSchema,
    commonName: labelSchema.default(''),
    reason: skipReasonSchema,
    invalidValue: labelSchema.default('').describe('The cell that could not be parsed'),
  })
  .meta({ id: 'SkippedRow' });
export type SkippedRow = z.infer<typeof skippedRowSchema>;

export const newImportSchema = z
  .object({
    id: idSchema,
    sourceKind: sourceKindSchema,
    fileName: labelSchema.default(''),
    rows: z.array(importRowSchema).max(LIMITS.importRows),
    skippedRows: z
      .array(
        skippedRowSchema.refine(
          ({ reason }) => reason !== 'unknownSpecies',
          'A row with an unknown species belongs in rows, with speciesId null',
        ),
      )
      .max(LIMITS.importRows)
      .default([])
      .describe('Rows that the reader excluded. They count towards the row limit and appear in the report'),
  })
  .refine(({ rows, skippedRows }) => rows.length + skippedRows.length > 0, 'rows must not be empty')
  .meta({ id: 'NewImport' });
export type NewImport = z.infer<typeof newImportSchema>;

export const importBatchSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    sourceKind: sourceKindSchema,
    fileName: z.string(),
    rowsTotal: z.int().describe('Always imported + duplicates + failed'),
    imported: z.int(),
    duplicates: z.int(),
    failed: z.int(),
    createdAt: instantSchema,
    undoDeadline: instantSchema,
    undoneAt: instantSchema.nullable(),
    canUndo: z.boolean(),
  })
  .meta({ id: 'ImportBatch' });
export type ImportBatch = z.infer<typeof importBatchSchema>;

const unmatchedNameSchema = z.object({ sourceName: z.string(), commonName: z.string(), rowCount: z.int() });
export type UnmatchedName = z.infer<typeof unmatchedNameSchema>;

const reasonCountSchema = z.object({ reason: skipReasonSchema, rowCount: z.int() });
export type ReasonCount = z.infer<typeof reasonCountSchema>;

export const importReportSchema = importBatchSchema
  .extend({
    newSpeciesIds: z.array(speciesIdSchema).describe('Species that this batch added to the life list'),
    reasonCounts: z.array(reasonCountSchema).describe('The row counts add up to failed'),
    unmatchedNames: z.array(unmatchedNameSchema),
  })
  .meta({ id: 'ImportReport' });
export type ImportReport = z.infer<typeof importReportSchema>;

export const skippedRowsQuerySchema = pageQuerySchema.extend({ reason: skipReasonSchema.optional() });
export type SkippedRowsQuery = z.infer<typeof skippedRowsQuerySchema>;

export const nameMappingSchema = z
  .object({ sourceName: labelSchema, speciesId: speciesIdSchema })
  .meta({ id: 'NameMapping' });
export type NameMapping = z.infer<typeof nameMappingSchema>;
