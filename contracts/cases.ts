import { z } from 'zod';

const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
/** One line, because tabs and line ends are layout in a section's body. */
const textSchema = z
  .string()
  .trim()
  .regex(/^[^\t\n]+$/, 'Expected one non-empty line without tabs');

/** content/taxonomy.json. A principle's topic is `<subject id>/<topic id>`. */
export const taxonomySchema = z.array(
  z.strictObject({
    id: idSchema,
    title: textSchema,
    topics: z.array(z.strictObject({ id: idSchema, title: textSchema })).min(1),
  }),
);
export type Taxonomy = z.infer<typeof taxonomySchema>;

export const CASE_COURTS = ['supreme', 'appeal'] as const;
export type CaseCourt = (typeof CASE_COURTS)[number];

const outcomeSchema = z.enum([
  'allowed',
  'allowed_in_part',
  'dismissed',
  'struck_out',
  'application_granted',
  'application_refused',
  'claim_upheld',
  'claim_dismissed',
  'questions_answered',
]);
export type CaseOutcome = z.infer<typeof outcomeSchema>;

const laterHistorySchema = z.strictObject({
  /** `doubted`: a reversal or conflict is suspected, but no held judgment confirms an overruling. */
  treatment: z.enum(['reversed', 'overruled', 'doubted']),
  /** The later decision, or null when the library does not hold it. */
  caseId: idSchema.nullable(),
  note: textSchema,
});
export type LaterTreatment = z.infer<typeof laterHistorySchema>['treatment'];

const principleSchema = z.strictObject({
  /** Part of the section id, so it never changes and is never reused. */
  number: z.int().positive(),
  topic: z.string(),
  text: textSchema,
  /** The first and last supporting line of the judgment file, counted from 1. */
  lines: z
    .tuple([z.int().positive(), z.int().positive()])
    .refine(([firstLine, lastLine]) => firstLine <= lastLine, 'Expected firstLine <= lastLine'),
  /** The repealed or replaced enactment on whose wording the principle rests. */
  formerLaw: textSchema.optional(),
  isObiter: z.boolean().optional(),
});
export type PrincipleEntry = z.infer<typeof principleSchema>;

/** A file in content/cases. */
export const caseEntrySchema = z
  .strictObject({
    id: idSchema,
    name: textSchema,
    court: z.enum(CASE_COURTS),
    year: z.int().min(1900).max(2100),
    date: z.iso.date().nullable(),
    appealNumber: textSchema.nullable(),
    citations: z.array(textSchema),
    panel: z.array(textSchema),
    leadJudge: textSchema.nullable(),
    dissentingJudges: z.array(textSchema),
    outcome: outcomeSchema,
    subjects: z.array(idSchema).min(1),
    facts: textSchema,
    issues: z.array(z.strictObject({ question: textSchema, holding: textSchema })).min(1),
    order: textSchema,
    /** The judgment identifies a child or a victim of a sexual offence, so its text is not stored. */
    identifiesProtectedPerson: z.boolean(),
    laterHistory: laterHistorySchema.optional(),
    judgment: z.strictObject({
      /** Relative to the corpus directory. */
      path: z.string().regex(/^([\w-]+\/)*[\w-][\w.-]*$/),
      sha256: z.hash('sha256'),
      publisher: textSchema.nullable(),
    }),
    principles: z.array(principleSchema),
  })
  .refine(({ date, year }) => date === null || date.startsWith(String(year)), {
    path: ['date'],
    message: 'Expected a date within year',
  });
export type CaseEntry = z.infer<typeof caseEntrySchema>;

/** `withheld` protects a person. `absent` means that the build had no judgment file. */
export type JudgmentAvailability = 'held' | 'withheld' | 'absent';

/** The JSON in `cases.details`. */
export type CaseDetails = Pick<
  CaseEntry,
  'panel' | 'leadJudge' | 'dissentingJudges' | 'outcome'
> & {
  publisher: string | null;
};

/** The line numbers are those of the judgment file. */
export type JudgmentParagraph = [firstLine: number, lastLine: number, text: string];
