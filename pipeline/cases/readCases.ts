import path from 'node:path';

import { type CaseEntry, caseEntrySchema, type Taxonomy, taxonomySchema } from '@contracts/cases';

import {
  type ContentFile,
  readContentDirectory,
  readContentFile,
  throwContentErrors,
} from '../build/contentFiles';

export type Topic = { id: string; title: string; subjectId: string; subjectTitle: string };

function listTopics(taxonomy: Taxonomy): Topic[] {
  return taxonomy.flatMap((subject) =>
    subject.topics.map(({ id, title }) => ({
      id: `${subject.id}/${id}`,
      title,
      subjectId: subject.id,
      subjectTitle: subject.title,
    })),
  );
}

function listEntryErrors(
  { filePath, value: entry }: ContentFile<CaseEntry>,
  entries: CaseEntry[],
  topics: Topic[],
): string[] {
  const errorMessages: string[] = [];
  if (path.basename(filePath, '.json') !== entry.id)
    errorMessages.push(`file name differs from id=${entry.id}`);
  for (const subjectId of entry.subjects) {
    if (!topics.some((topic) => topic.subjectId === subjectId))
      errorMessages.push(`unknown subject=${subjectId}`);
  }
  for (const { number, topic } of entry.principles) {
    if (!topics.some(({ id }) => id === topic))
      errorMessages.push(`principle ${number}: unknown topic=${topic}`);
  }
  const original = entries.find(({ judgment }) => judgment.sha256 === entry.judgment.sha256);
  if (original !== entry) errorMessages.push(`same judgment as id=${original?.id}`);

  const laterCaseId = entry.laterHistory?.caseId;
  const isLaterCase = (other: CaseEntry) =>
    other.id === laterCaseId && other !== entry && other.year >= entry.year;
  if (laterCaseId && !entries.some(isLaterCase))
    errorMessages.push(`laterHistory.caseId=${laterCaseId} is not a later case`);
  return errorMessages.map((message) => `${filePath}: ${message}`);
}

/** Reads content/taxonomy.json and content/cases, and checks the references between them. */
export function readCases(contentDirectory: string) {
  const topics = listTopics(
    readContentFile(path.join(contentDirectory, 'taxonomy.json'), taxonomySchema),
  );
  const files = readContentDirectory(path.join(contentDirectory, 'cases'), caseEntrySchema);
  const entries = files.map(({ value }) => value);
  throwContentErrors(files.flatMap((file) => listEntryErrors(file, entries, topics)));
  return { topics, files };
}
