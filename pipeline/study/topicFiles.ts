import path from 'node:path';

import { SUBJECT_IDS, type SubjectId, subjectIdSchema } from '@contracts/questions';

import { ContentError } from '../build/contentFiles';

const TOPIC_PATTERN = /^[a-z0-9-]+$/;

/** Reads the subject and the note's document id from a path that ends `<subject>/<topic>.<extension>`. */
export function parseTopicPath(filePath: string): { subject: SubjectId; noteId: string } {
  const { dir: directory, name: topic } = path.parse(filePath);
  const { data: subject } = subjectIdSchema.safeParse(path.basename(directory));
  if (subject === undefined) {
    throw new ContentError(`${filePath}: expected a subject directory: ${SUBJECT_IDS.join(', ')}`);
  }
  if (!TOPIC_PATTERN.test(topic)) {
    throw new ContentError(`${filePath}: expected a file name that matches ${TOPIC_PATTERN}`);
  }
  return { subject, noteId: `note-${subject}-${topic}` };
}
