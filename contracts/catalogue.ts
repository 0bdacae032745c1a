import { z } from 'zod';

import { courtTypeSchema, jurisdictionSchema } from './jurisdictions';

const instrumentIdSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
const textSchema = z.string().trim().min(1);
const webUrlSchema = z.url({ protocol: /^https?$/ });

/** content/edition.json. An installed app updates only to a higher `version`. */
export const editionSchema = z.strictObject({
  version: z.int().positive(),
  builtAt: z.iso.datetime(),
});
export type Edition = z.infer<typeof editionSchema>;

const copyLayoutSchema = z.enum([
  'normalized',
  'web_markdown',
  'unit_markers',
  'anchored_markdown',
  'plain_text',
]);

/** One unofficial text of an instrument. Its date and warnings describe that text alone. */
export const copySchema = z.strictObject({
  /** Relative to the corpus directory. No segment starts with a dot, so it cannot leave it. */
  path: z.string().regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/),
  sha256: z.string().regex(/^[0-9a-f]{64}$/),
  layout: copyLayoutSchema,
  sourceName: textSchema,
  licence: textSchema.nullable(),
  /** The responses, concatenated in order, are the file. */
  downloadUrls: z.array(webUrlSchema).default([]),
  /** The length of the source's arrangement, for a copy that omits the arrangement. */
  expectedProvisionCount: z.int().positive().optional(),
  textAsAt: textSchema.nullable(),
  isBill: z.boolean().default(false),
  isNoisy: z.boolean().default(false),
  isIncomplete: z.boolean().default(false),
  warnings: z.array(textSchema).default([]),
});
export type Copy = z.infer<typeof copySchema>;

/** A content link to the provision or instrument that made the change, or a secondary source. */
const evidenceSchema = z.union([
  z.strictObject({ link: textSchema }),
  z.strictObject({ secondarySource: textSchema, url: webUrlSchema }),
]);
export type Evidence = z.infer<typeof evidenceSchema>;

/** One file of content/catalogue, named `<id>.json`. */
export const catalogueEntrySchema = z
  .strictObject({
    id: instrumentIdSchema,
    kind: z.enum(['constitution', 'act', 'decree', 'state_law', 'rules', 'forms']),
    /** Without the year. */
    title: textSchema,
    /** Defaults to the title followed by the year. */
    shortTitle: textSchema.optional(),
    /** Null when unknown. The year of a Laws of the Federation edition is not the Act's year. */
    year: z.int().min(1800).max(2100).nullable(),
    /** In the Laws of the Federation 2004. */
    chapter: z
      .string()
      .regex(/^[A-Z]\d+$/)
      .nullable(),
    jurisdiction: jurisdictionSchema,
    courtType: courtTypeSchema.nullable(),
    /** The short names that lawyers type, the usual one first. Instruments may share one. */
    aliases: z.array(textSchema).default([]),
    /** True for rules that print "Order II". The library numbers every Order in arabic numerals. */
    hasRomanOrders: z.literal(true).optional(),
    officialSource: z.strictObject({ name: textSchema, url: webUrlSchema }),
    /** Gives the status `repealed`. */
    repeal: z
      .strictObject({ replacedBy: z.array(instrumentIdSchema).min(1), evidence: evidenceSchema })
      .optional(),
    /** Gives the status `amended`, unless the instrument is repealed. */
    amendments: z
      .array(z.strictObject({ amendedBy: instrumentIdSchema, evidence: evidenceSchema }))
      .default([]),
    /** Shown after the generated explanation of the status: savings, unconfirmed reports. */
    statusNote: textSchema.optional(),
    /** In order of preference. Empty for an instrument that is known and not held. */
    copies: z.array(copySchema),
  })
  .refine((entry) => entry.kind !== 'rules' || entry.courtType !== null, {
    path: ['courtType'],
    message: 'courtType is required when kind is "rules"',
  });
export type CatalogueEntry = z.infer<typeof catalogueEntrySchema>;
