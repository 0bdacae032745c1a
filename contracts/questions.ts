import { z } from 'zod';

export const SUBJECT_IDS = [
  'civil',
  'criminal',
  'corporate',
  'property',
  'ethics',
  'evidence',
  'land',
  'equity',
  'tort',
] as const;
export const subjectIdSchema = z.enum(SUBJECT_IDS);
export type SubjectId = z.infer<typeof subjectIdSchema>;

export const SUBJECTS: Record<SubjectId, { title: string; isBarFinalsCourse: boolean }> = {
  civil: { title: 'Civil Litigation', isBarFinalsCourse: true },
  criminal: { title: 'Criminal Litigation', isBarFinalsCourse: true },
  corporate: { title: 'Corporate Law Practice', isBarFinalsCourse: true },
  property: { title: 'Property Law Practice', isBarFinalsCourse: true },
  ethics: { title: 'Professional Ethics', isBarFinalsCourse: true },
  evidence: { title: 'Evidence', isBarFinalsCourse: false },
  land: { title: 'Land Law', isBarFinalsCourse: false },
  equity: { title: 'Equity and Trust', isBarFinalsCourse: false },
  tort: { title: 'Tort', isBarFinalsCourse: false },
};

export const BAR_FINALS_COURSES = SUBJECT_IDS.filter((id) => SUBJECTS[id].isBarFinalsCourse);

export const OPTION_COUNT = 4;
export const optionIndexSchema = z
  .int()
  .min(0)
  .max(OPTION_COUNT - 1);

/** The JSON in the `question` column of library.db's `questions (id, subject, note_id, question)`. */
export const questionSchema = z.object({
  id: z.string(),
  subject: subjectIdSchema,
  /** The topic, identified by its study note. */
  noteId: z.string(),
  stem: z.string(),
  options: z.array(z.string()).length(OPTION_COUNT),
  correctIndex: optionIndexSchema,
  explanation: z.string(),
  /** `link` has the form that `parseContentLink` reads. `label` is "Section 27(2), CAMA 2020". */
  authorities: z.array(z.object({ link: z.string(), label: z.string() })),
});
export type Question = z.infer<typeof questionSchema>;

/** A question as written in content/questions/<subject>/<topic>.json. */
export const authoredQuestionSchema = z
  .strictObject({
    id: z.string().regex(/^[a-z0-9-]+$/),
    isScenario: z.boolean(),
    stem: z.string().trim().min(1),
    options: z.array(z.string().trim().min(1)).length(OPTION_COUNT),
    correctIndex: optionIndexSchema,
    explanation: z.string().trim().min(1),
    authorities: z.array(z.string()).min(1),
  })
  .refine(({ options }) => new Set(options).size === options.length, {
    path: ['options'],
    message: 'Expected distinct options',
  });
