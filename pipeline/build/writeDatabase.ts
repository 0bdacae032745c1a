import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Edition } from '@contracts/catalogue';
import { LIBRARY_SCHEMA_VERSION } from '@contracts/library';
import Database from 'better-sqlite3';

import { foldText } from '@/lib/search/foldText';

import { BUILD_STAGES } from '../stages';
import type { BuildContext } from './buildContext';
import { ContentError } from './contentFiles';

type WriteOptions = {
  databasePath: string;
  edition: Edition;
  contentDirectory: string;
  corpusDirectory: string;
  onProgress(message: string): void;
};

/** Sections are long, and this size leaves less of each page empty than 4 KB or 16 KB does. */
const PAGE_BYTES = 8192;

function createDocumentInserter(database: Database.Database): BuildContext['insertDocument'] {
  const documentStatement = database.prepare(
    `INSERT INTO documents
       (id, type, title, short_title, subtitle, sort_key, year, jurisdiction, status, section_count)
     VALUES
       (@id, @type, @title, @shortTitle, @subtitle, @sortKey, @year, @jurisdiction, @status, @sectionCount)
     ON CONFLICT (id) DO NOTHING`,
  );
  const sectionStatement = database.prepare(
    `INSERT INTO sections (id, document_id, position, kind, number, label, heading, division, body)
     VALUES (@id, @documentId, @position, @kind, @number, @label, @heading, @division, @body)
     ON CONFLICT (id) DO NOTHING`,
  );
  return (document, sections) => {
    const sortKey = foldText(document.title);
    if (!documentStatement.run({ ...document, sortKey, sectionCount: sections.length }).changes) {
      throw new ContentError(`Duplicate document id: documentId=${document.id}`);
    }
    sections.forEach((section, position) => {
      if (!sectionStatement.run({ ...section, documentId: document.id, position }).changes) {
        throw new ContentError(`Duplicate section id: sectionId=${section.id}`);
      }
    });
  };
}

/** Runs every stage against an in-memory database, then writes a compacted copy of it. */
export function writeDatabase(options: WriteOptions): void {
  const { databasePath, edition, contentDirectory, corpusDirectory, onProgress } = options;
  const database = new Database(':memory:');
  try {
    database.pragma(`page_size = ${PAGE_BYTES}`);
    database.pragma(`user_version = ${LIBRARY_SCHEMA_VERSION}`);
    database.exec(readFileSync(path.join(__dirname, 'schema.sql'), 'utf8'));
    database.prepare('INSERT INTO content_meta VALUES (@version, @builtAt)').run(edition);
    const insertDocument = createDocumentInserter(database);
    BUILD_STAGES.forEach((stage, index) => {
      onProgress(`[${index + 1}/${BUILD_STAGES.length}] ${stage.name}`);
      database.transaction(() =>
        stage.run({ database, contentDirectory, corpusDirectory, insertDocument }),
      )();
    });
    database.prepare('VACUUM INTO ?').run(databasePath);
  } finally {
    database.close();
  }
}
