import type { CatalogueEntry } from '@contracts/catalogue';
import type { InstrumentDetails } from '@contracts/library';

import type { BuildContext, BuildStage } from '../build/buildContext';
import { ContentError, type ContentFile } from '../build/contentFiles';
import { checkContentLinks, type ContentLinkUse } from '../build/contentLinks';
import { listPresentCopies, readCopyText } from '../catalogue/copies';
import { describeCopy, describeDocument } from '../catalogue/describeInstrument';
import { describeStatus } from '../catalogue/describeStatus';
import { readCatalogue } from '../catalogue/readCatalogue';
import { parseInstrument } from '../parse/parseInstrument';

/** Inserts the document with the text of its first present copy, and describes that copy. */
function insertText(context: BuildContext, entry: CatalogueEntry): InstrumentDetails['copy'] {
  const [copy] = listPresentCopies(entry, context.corpusDirectory);
  if (copy !== entry.copies[0]) {
    context.database.prepare('INSERT INTO absent_preferred_copies VALUES (?)').run(entry.id);
  }
  if (!copy) {
    context.insertDocument(describeDocument(entry), []);
    return null;
  }
  const parsed = parseInstrument({
    instrumentId: entry.id,
    kind: entry.kind,
    layout: copy.layout,
    text: readCopyText(copy, context.corpusDirectory),
  });
  if (parsed.sections.length === 0) throw new ContentError(`${copy.path}: the copy has no text`);
  context.insertDocument(describeDocument(entry), parsed.sections);
  return describeCopy(copy, parsed);
}

function listEvidenceLinks({ filePath, value }: ContentFile<CatalogueEntry>): ContentLinkUse[] {
  const changes = [...(value.repeal ? [value.repeal] : []), ...value.amendments];
  return changes.flatMap(({ evidence }) =>
    'link' in evidence ? [{ filePath, link: evidence.link }] : [],
  );
}

export const instrumentsStage: BuildStage = {
  name: 'Acts and court rules',
  run(context) {
    const { database } = context;
    const files = readCatalogue(context.contentDirectory);
    const entries = files.map(({ value }) => value);
    const instruments = entries.map((entry) => ({ entry, copy: insertText(context, entry) }));
    checkContentLinks(database, files.flatMap(listEvidenceLinks));

    const labelStatement = database.prepare<[string], { label: string }>(
      'SELECT label FROM sections WHERE id = ?',
    );
    const insertStatement = database.prepare(
      `INSERT INTO instruments (document_id, kind, chapter, court_type, aliases, details)
       VALUES (@id, @kind, @chapter, @courtType, @aliases, @details)`,
    );
    for (const { entry, copy } of instruments) {
      const details: InstrumentDetails = {
        officialSource: entry.officialSource,
        hasRomanOrders: entry.hasRomanOrders,
        ...describeStatus(entry, entries, (sectionId) => labelStatement.get(sectionId)?.label),
        copy,
      };
      insertStatement.run({
        ...entry,
        aliases: JSON.stringify(entry.aliases),
        details: JSON.stringify(details),
      });
    }
  },
};
