import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SUBJECTS } from '@contracts/questions';

import type { BuildStage } from '../build/buildContext';
import { listFiles } from '../build/contentFiles';
import { insertLinkedDocuments, type LinkedDocument } from '../build/linkedDocuments';
import { createSlug } from '../parse/text';
import { parseNote } from '../study/parseNote';
import { parseTopicPath } from '../study/topicFiles';

function readNote(filePath: string) {
  const note = parseNote(filePath, readFileSync(filePath, 'utf8'));
  return { filePath, ...parseTopicPath(filePath), ...note };
}

function buildNoteDocument(note: ReturnType<typeof readNote>): LinkedDocument {
  const { filePath, noteId, subject, title, sections } = note;
  return {
    filePath,
    document: {
      id: noteId,
      type: 'note',
      title,
      shortTitle: title,
      subtitle: SUBJECTS[subject].title,
      year: null,
      jurisdiction: null,
      status: null,
    },
    sections: sections.map(({ heading, body }, index) => ({
      id: `${noteId}/${createSlug(heading)}`,
      kind: 'text',
      number: null,
      label: `Part ${index + 1}`,
      heading,
      division: '',
      body,
    })),
  };
}

export const notesStage: BuildStage = {
  name: 'notes',
  run(context) {
    const { database, contentDirectory } = context;
    const notes = listFiles(path.join(contentDirectory, 'notes'))
      .filter((filePath) => filePath.endsWith('.md'))
      .map(readNote);
    insertLinkedDocuments(context, notes.map(buildNoteDocument));

    database.exec(`CREATE TABLE study_notes (
      document_id TEXT PRIMARY KEY REFERENCES documents (id),
      subject TEXT NOT NULL,
      syllabus_order INTEGER NOT NULL,
      summary TEXT NOT NULL
    )`);
    const insertNote = database.prepare(
      'INSERT INTO study_notes VALUES (@noteId, @subject, @order, @summary)',
    );
    for (const note of notes) insertNote.run(note);
  },
};
