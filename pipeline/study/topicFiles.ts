import path from 'node:path';

import { SUBJECT_IDS, type SubjectId, subjectIdSchema } from '@contracts/questions';

import { ContentError } from '../build/contentFiles';

const TOPIC_PATTERN = /^[a-z0-9-]+$/;

export function buildNoteId(subject: SubjectId, topic: string): string {
  return `note-${subject}-${topic}`;
}

/** `name` is the segment of `filePath` that must be a subject id. */
export function parseSubjectName(filePath: string, name: string): SubjectId {
  const { data: subject } = subjectIdSchema.safeParse(name);
  if (subject !== undefined) return subject;
  throw new ContentError(
    `${filePath}: unknown subject: name=${name}, expected=${SUBJECT_IDS.join(', ')}`,
  );
}

/** Reads the subject and the note's document id from a path that ends `<subject>/<topic>.<extension>`. */
export function parseTopicPath(filePath: string): { subject: SubjectId; noteId: string } {
  const { dir: directory, name: topic } = path.parse(filePath);
  const subject = parseSubjectName(filePath, path.basename(directory));
  if (!TOPIC_PATTERN.test(topic)) {
    throw new ContentError(`${filePath}: expected a file name that matches ${TOPIC_PATTERN}`);
  }
  return { subject, noteId: buildNoteId(subject, topic) };
}
