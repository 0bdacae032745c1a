import type { Database } from 'better-sqlite3';

import { extractDefinitions, type StatutoryDefinition } from './extractDefinitions';

type SourceSection = { sectionId: string; instrumentTitle: string; sectionBody: string };
export type SourcedDefinition = StatutoryDefinition & Omit<SourceSection, 'sectionBody'>;

const INTERPRETATION_HEADING_PATTERN = /interpretation|definition|meaning of/i;

/**
 * Lists the definitions in the interpretation sections of current law, the most cited instruments
 * first. An amending Act is skipped, because its definitions belong to the principal Act.
 */
export function listStatutoryDefinitions(database: Database): SourcedDefinition[] {
  const sections = database
    .prepare<[], SourceSection & { heading: string }>(
      `SELECT sections.id AS sectionId, short_title AS instrumentTitle, heading, body AS sectionBody
       FROM instruments
       JOIN documents ON documents.id = instruments.document_id
       JOIN sections ON sections.document_id = documents.id
       WHERE sections.kind = 'provision' AND status <> 'repealed'
         AND json_array_length(details, '$.amends') = 0
       ORDER BY instruments.kind <> 'constitution', aliases = '[]', type, year DESC, documents.id, position`,
    )
    .all();
  return sections
    .filter(({ heading }) => INTERPRETATION_HEADING_PATTERN.test(heading))
    .flatMap(({ sectionId, instrumentTitle, sectionBody }) =>
      extractDefinitions(sectionBody).map((definition) => ({
        ...definition,
        sectionId,
        instrumentTitle,
      })),
    );
}
