import path from 'node:path';

import type { Template } from '@contracts/templates';
import type { Database } from 'better-sqlite3';

import { parseContentLink } from '@/lib/library/readerLocation';

import type { BuildStage } from '../build/buildContext';
import { checkContentLinks } from '../build/contentLinks';
import { compileTemplates } from '../templates/compileTemplates';

type Source = Template['sources'][number];

/** Without the provision's text, a source names and opens the instrument as a whole. */
function resolveSource(database: Database, link: string): Source {
  const { documentId, sectionId, pinpoint } = parseContentLink(link);
  const title = database
    .prepare('SELECT short_title FROM documents WHERE id = ?')
    .pluck()
    .get(documentId) as string;
  const section = database
    .prepare<[string, string], { label: string; heading: string }>(
      `SELECT label, heading FROM sections WHERE id = ? AND kind = 'provision'
       AND ? NOT IN (SELECT document_id FROM absent_preferred_copies)`,
    )
    .get(sectionId ?? '', documentId);
  if (!section) return { link, label: title, heading: '' };
  return { link, label: `${section.label}${pinpoint ?? ''}, ${title}`, heading: section.heading };
}

export const templatesStage: BuildStage = {
  name: 'templates',
  run({ database, contentDirectory }) {
    const files = compileTemplates(path.join(contentDirectory, 'templates'));
    checkContentLinks(
      database,
      files.flatMap(({ filePath, value }) => value.sources.map(({ link }) => ({ filePath, link }))),
    );
    database.exec(`CREATE TABLE templates (
      id TEXT PRIMARY KEY NOT NULL,
      position INTEGER NOT NULL,
      title TEXT NOT NULL,
      category TEXT NOT NULL,
      summary TEXT NOT NULL,
      definition TEXT NOT NULL
    ) STRICT`);
    const insertTemplate = database.prepare('INSERT INTO templates VALUES (?, ?, ?, ?, ?, ?)');
    for (const [position, { value: template }] of files.entries()) {
      const sources = template.sources.map(({ link }) => resolveSource(database, link));
      const distinctSources = [
        ...new Map(sources.map((source) => [source.label, source])).values(),
      ];
      const definition = JSON.stringify({ ...template, sources: distinctSources });
      insertTemplate.run(
        template.id,
        position,
        template.title,
        template.category,
        template.summary,
        definition,
      );
    }
  },
};
