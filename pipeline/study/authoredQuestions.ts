import path from 'node:path';

import {
  GAP_MARKER_PATTERN,
  OPTION_COUNT,
  optionIndexSchema,
  type Question,
  QUESTION_SET_KINDS,
} from '@contracts/questions';
import { z } from 'zod';

import { readContentDirectory } from '../build/contentFiles';
import { buildNoteId, parseSubjectName, parseTopicPath } from './topicFiles';

/** `authorities` holds links without their labels. */
export type AuthoredQuestion = Omit<Question, 'authorities'> & {
  authorities: string[];
  isScenario: boolean;
  filePath: string;
};

const MINIMUM_SET_QUESTION_COUNT = 3;
const MAXIMUM_SET_QUESTION_COUNT = 5;

const idSchema = z.string().regex(/^[a-z0-9-]+$/);
const textSchema = z.string().trim().min(1);

const baseQuestionSchema = z.strictObject({
  id: idSchema,
  stem: textSchema,
  options: z
    .array(textSchema)
    .length(OPTION_COUNT)
    .refine((options) => new Set(options).size === options.length, 'Expected distinct options'),
  correctIndex: optionIndexSchema,
  explanation: textSchema,
  authorities: z.array(z.string()).min(1),
});

const standaloneQuestionSchema = baseQuestionSchema.extend({ isScenario: z.boolean() });

const authoredSetSchema = z
  .strictObject({
    id: idSchema,
    kind: z.enum(QUESTION_SET_KINDS),
    title: textSchema,
    paragraphs: z.array(textSchema).min(1),
    questions: z
      .array(baseQuestionSchema.extend({ topic: idSchema }))
      .min(MINIMUM_SET_QUESTION_COUNT)
      .max(MAXIMUM_SET_QUESTION_COUNT),
  })
  .superRefine(({ kind, paragraphs, questions }, context) => {
    const markers = paragraphs.join(' ').match(GAP_MARKER_PATTERN)?.join('') ?? '';
    const expectedMarkers =
      kind === 'gaps' ? questions.map((_, index) => `[${index + 1}]`).join('') : '';
    if (markers === expectedMarkers) return;
    context.addIssue({
      code: 'custom',
      path: ['paragraphs'],
      message: `Gap marker mismatch: markers=${markers}, expectedMarkers=${expectedMarkers}`,
    });
  });

const setFileSchema = z
  .array(authoredSetSchema)
  .refine(
    (sets) => new Set(sets.map(({ id }) => id)).size === sets.length,
    'Expected distinct set ids',
  );

/** Reads `<subject>/<topic>.json` under `directory`. */
function readStandaloneQuestions(directory: string): AuthoredQuestion[] {
  return readContentDirectory(directory, z.array(standaloneQuestionSchema)).flatMap(
    ({ filePath, value: questions }) =>
      questions.map((question) => ({ ...question, ...parseTopicPath(filePath), filePath })),
  );
}

/** Reads `<subject>.json` under `directory`. */
function readSetQuestions(directory: string): AuthoredQuestion[] {
  return readContentDirectory(directory, setFileSchema).flatMap(({ filePath, value: sets }) => {
    const subject = parseSubjectName(filePath, path.basename(filePath, '.json'));
    return sets.flatMap(({ questions, ...sharedFields }) =>
      questions.map(({ topic, ...question }, index) => ({
        ...question,
        subject,
        noteId: buildNoteId(subject, topic),
        questionSet: { ...sharedFields, questionNumber: index + 1 },
        isScenario: sharedFields.kind === 'scenario',
        filePath,
      })),
    );
  });
}

export function readAuthoredQuestions(contentDirectory: string): AuthoredQuestion[] {
  return [
    ...readStandaloneQuestions(path.join(contentDirectory, 'questions')),
    ...readSetQuestions(path.join(contentDirectory, 'question-sets')),
  ];
}
