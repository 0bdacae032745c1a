import path from 'node:path';

import { termFileSchema, WRITTEN_DEFINITION_SLUG } from '@contracts/terms';

import { buildTermId } from '@/lib/dictionary/terms';
import { formatCount } from '@/lib/format/numbers';

import type { BuildStage, NewSection } from '../build/buildContext';
import { ContentError, readContentDirectory } from '../build/contentFiles';
import { insertLinkedDocuments, type LinkedDocument } from '../build/linkedDocuments';
import {
  listStatutoryDefinitions,
  type SourcedDefinition,
} from '../dictionary/listStatutoryDefinitions';

type TermEntry = {
  title: string;
  written: { filePath: string; category: string; definition: string } | null;
  /** Keyed by the id of the term's section. */
  statutory: Map<string, SourcedDefinition>;
};

const capitalizeFirstLetter = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

function readWrittenTerms(contentDirectory: string): Map<string, TermEntry> {
  const entries = new Map<string, TermEntry>();
  for (const { filePath, value } of readContentDirectory(
    path.join(contentDirectory, 'terms'),
    termFileSchema,
  )) {
    for (const { term, definition } of value.terms) {
      const id = buildTermId(term);
      if (entries.has(id)) throw new ContentError(`${filePath}: duplicate term: term=${term}`);
      entries.set(id, {
        title: term,
        written: { filePath, category: value.category, definition },
        statutory: new Map(),
      });
    }
  }
  return entries;
}

function buildTermDocument(id: string, { title, written, statutory }: TermEntry): LinkedDocument {
  const buildSection = (sectionId: string, label: string, body: string): NewSection => ({
    id: sectionId,
    kind: 'text',
    number: null,
    label,
    heading: '',
    division: '',
    body,
  });
  const sections = [...statutory].map(([sectionId, { instrumentTitle, body }]) =>
    buildSection(sectionId, instrumentTitle, body),
  );
  if (written)
    sections.unshift(
      buildSection(`${id}/${WRITTEN_DEFINITION_SLUG}`, 'Definition', written.definition),
    );

  const soleInstrumentTitle = !written && sections.length === 1 && sections[0]?.label;
  const statutorySummary =
    statutory.size > 0 && formatCount(statutory.size, 'statutory definition');
  const subtitle =
    soleInstrumentTitle || [written?.category, statutorySummary].filter(Boolean).join(' · ');
  return {
    filePath: written?.filePath ?? id,
    document: {
      id,
      type: 'term',
      title,
      shortTitle: title,
      subtitle,
      year: null,
      jurisdiction: null,
      status: null,
    },
    sections,
  };
}

/** Writes one document a term: its written definition, then each statute's own. */
export const dictionaryStage: BuildStage = {
  name: 'dictionary',
  run(context) {
    const { database, contentDirectory } = context;
    const entries = readWrittenTerms(contentDirectory);
    for (const definition of listStatutoryDefinitions(database)) {
      const id = buildTermId(definition.term);
      const entry = entries.get(id) ?? {
        title: capitalizeFirstLetter(definition.term),
        written: null,
        statutory: new Map(),
      };
      const sectionId = `${id}/${definition.sectionId.replace('/', '-')}`;
      if (!entry.statutory.has(sectionId)) entry.statutory.set(sectionId, definition);
      entries.set(id, entry);
    }
    insertLinkedDocuments(
      context,
      [...entries].map(([id, entry]) => buildTermDocument(id, entry)),
    );

    database.exec(`CREATE TABLE definition_sources (
      term_section_id TEXT PRIMARY KEY,
      source_section_id TEXT NOT NULL,
      scope TEXT NOT NULL
    ) WITHOUT ROWID`);
    const insertSource = database.prepare('INSERT INTO definition_sources VALUES (?, ?, ?)');
    for (const { statutory } of entries.values()) {
      for (const [termSectionId, { sectionId, scope }] of statutory)
        insertSource.run(termSectionId, sectionId, scope);
    }
  },
};
