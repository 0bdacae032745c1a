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

export const QUESTION_SET_KINDS = ['scenario', 'gaps'] as const;
export type QuestionSetKind = (typeof QUESTION_SET_KINDS)[number];

/** Matches the marker "[1]" in a `gaps` set, and captures its number. */
export const GAP_MARKER_PATTERN = /\[(\d+)\]/g;

/** The facts or passage that several questions share. Each of them holds a copy. */
const questionSetSchema = z.object({
  id: z.string(),
  kind: z.enum(QUESTION_SET_KINDS),
  title: z.string(),
  paragraphs: z.array(z.string()),
  /** The holding question's position in the set, from 1. In a `gaps` set it is the gap number. */
  questionNumber: z.int().positive(),
});
export type QuestionSet = z.infer<typeof questionSetSchema>;

/** The JSON in the `question` column of library.db's `questions (id, subject, note_id, question)`. */
export const questionSchema = z.object({
  id: z.string(),
  subject: subjectIdSchema,
  /** The topic, identified by its study note. */
  noteId: z.string(),
  /** Absent from a standalone question. `stem` is incomplete without it. */
  questionSet: questionSetSchema.optional(),
  stem: z.string(),
  options: z.array(z.string()).length(OPTION_COUNT),
  correctIndex: optionIndexSchema,
  explanation: z.string(),
  /** `link` has the form that `parseContentLink` reads. `label` is "Section 27(2), CAMA 2020". */
  authorities: z.array(z.object({ link: z.string(), label: z.string() })),
});
export type Question = z.infer<typeof questionSchema>;
