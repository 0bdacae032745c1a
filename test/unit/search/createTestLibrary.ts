import { readFileSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { wrapNodeDatabase } from '../../../pipeline/sqlite/openNodeDatabase';
import { createCaseTables } from '../../../pipeline/stages/cases';
import { writeSearchIndex } from '../../../pipeline/stages/searchIndex';

const SCHEMA_PATH = path.join(__dirname, '../../../pipeline/build/schema.sql');

function insertRow(database, table, row) {
  const columns = Object.keys(row);
  database
    .prepare(`INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})`)
    .run(Object.values(row));
}

function insertDocument(database, document) {
  const { id, title, type = 'act', year = 2000, sections = [] } = document;
  const isInstrument = type === 'act' || type === 'rule';
  insertRow(database, 'documents', {
    id,
    type,
    title,
    short_title: `${title} ${year}`,
    subtitle: '',
    sort_key: title,
    year,
    jurisdiction: document.jurisdiction ?? 'Federal',
    status: document.status ?? (isInstrument ? 'unverified' : null),
    section_count: sections.length,
  });
  if (isInstrument) {
    insertRow(database, 'instruments', {
      document_id: id,
      kind: document.kind ?? (type === 'rule' ? 'rules' : 'act'),
      chapter: document.chapter ?? null,
      aliases: JSON.stringify(document.aliases ?? []),
      details: JSON.stringify({
        amends: document.amends ?? [],
        hasRomanOrders: document.hasRomanOrders,
      }),
    });
  }
  if (type === 'case') {
    insertRow(database, 'cases', {
      document_id: id,
      court: document.court ?? 'supreme',
      appeal_number: document.appealNumber ?? null,
      citations: JSON.stringify(document.citations ?? []),
      subject_ids: '[]',
      judgment_availability: 'absent',
      details: '{}',
    });
  }
  sections.forEach((section, position) => {
    const { number = String(position + 1), kind = 'provision', heading = '', body = '' } = section;
    const sectionId = `${id}/${section.slug ?? number}`;
    insertRow(database, 'sections', {
      id: sectionId,
      document_id: id,
      position,
      kind,
      number: kind === 'provision' ? number : null,
      label: section.label ?? number,
      heading,
      division: section.division ?? '',
      body,
    });
    for (const [rowIndex, link] of (section.links ?? []).entries()) {
      insertRow(database, 'section_links', { section_id: sectionId, link, row_index: rowIndex });
    }
    if (section.keywords) {
      insertRow(database, 'guides', {
        section_id: sectionId,
        keywords: section.keywords.join('\n'),
      });
    }
  });
}

/** Returns an indexed in-memory library. A section's id is `<document id>/<slug or number>`. */
export function createTestLibrary(documents, version = 1) {
  const database = new Database(':memory:');
  database.exec(readFileSync(SCHEMA_PATH, 'utf8'));
  createCaseTables(database);
  database.exec(`
    CREATE TABLE guides (section_id TEXT PRIMARY KEY, keywords TEXT NOT NULL);
    CREATE TABLE section_links (section_id TEXT NOT NULL, link TEXT NOT NULL,
      row_index INTEGER, text_index INTEGER DEFAULT 0, start_offset INTEGER DEFAULT 0);
  `);
  insertRow(database, 'content_meta', { version, built_at: '' });
  for (const document of documents) insertDocument(database, document);
  writeSearchIndex(database);
  return wrapNodeDatabase(database);
}
