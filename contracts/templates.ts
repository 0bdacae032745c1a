import { z } from 'zod';

const keySchema = z.string().regex(/^[a-z][A-Za-z]*$/);

/** Words that depend on a choice, which a body reads as `{{court.rules}}`. */
const termsSchema = z.record(keySchema, z.string());

const choiceSchema = z.strictObject({
  value: z.string(),
  label: z.string(),
  terms: termsSchema.optional(),
});

const simpleFieldSchema = z.strictObject({
  key: keySchema,
  label: z.string().min(1),
  type: z.enum(['text', 'multiline', 'date', 'number', 'money', 'choice', 'toggle']),
  isRequired: z.boolean().default(true),
  hint: z.string().optional(),
  defaultValue: z.string().optional(),
  choices: z.array(choiceSchema).optional(),
  /** Apply when the selected choice does not define the term. */
  terms: termsSchema.optional(),
});
export type SimpleField = z.infer<typeof simpleFieldSchema>;

const placementShape = {
  /** The heading that the form shows the field under. */
  group: z.string(),
  /** `counsel` values are prefilled, and `caption` values can be copied from another draft. */
  scope: z.enum(['counsel', 'caption']).optional(),
};

const listFieldSchema = simpleFieldSchema
  .pick({ key: true, label: true, isRequired: true, hint: true })
  .extend({
    type: z.literal('list'),
    itemLabel: z.string(),
    itemFields: z.array(simpleFieldSchema).min(1),
    ...placementShape,
  });
export type ListField = z.infer<typeof listFieldSchema>;

const templateFieldSchema = z.discriminatedUnion('type', [
  simpleFieldSchema.extend(placementShape),
  listFieldSchema,
]);
export type TemplateField = z.infer<typeof templateFieldSchema>;

export type ListItem = Record<string, string>;

/** Values are kept as typed. A date is YYYY-MM-DD, and a toggle is "yes" or empty. */
export const draftValuesSchema = z.record(
  z.string(),
  z.union([z.string(), z.array(z.record(z.string(), z.string()))]),
);
export type DraftValues = z.infer<typeof draftValuesSchema>;

/** The JSON in `templates.definition`, and the copy that each draft keeps. */
export const templateSchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]+$/),
  title: z.string().min(1),
  category: z.string().min(1),
  summary: z.string().min(1),
  guidance: z.array(z.string()),
  sources: z.array(z.object({ link: z.string(), label: z.string(), heading: z.string() })),
  /** Sets the document in 14 points with 1.5 line spacing, instead of 12 points. */
  isLargePrint: z.boolean().default(false),
  fields: z.array(templateFieldSchema),
  body: z.string(),
  exampleValues: draftValuesSchema,
});
export type Template = z.infer<typeof templateSchema>;
