import { WRITTEN_DEFINITION_SLUG } from '@contracts/terms';
import type { Database } from 'better-sqlite3';

import type { DigestItem } from '@/lib/digest/digestItems';
import { parseSectionBody } from '@/lib/reader/sectionBody';

/** `score` orders the candidates of one kind. */
type DigestCandidate = DigestItem & { score: number };

type SectionRow = {
  sectionId: string;
  documentId: string;
  body: string;
  source: string;
  score: number;
};

const MINIMUM_LENGTH = 40;
const MAXIMUM_LENGTH = 230;
/** A principle that names a provision, or an institution that is gone, does not stand alone today. */
const DATED_PRINCIPLE_PATTERN =
  /\d|^(?:This|That|These|Such)\b|\b(?:Act|Law|Rules|Code|Decree|Edict|Ordinance|Region|Crown|Queen|Privy|Federal Supreme|[Nn]ative|[Mm]ilitary)\b/;
const DEPENDENT_PROVISION_PATTERN =
  /\b(?:(?:sub-?)?sections?|paragraphs?|schedule|part|chapter|such|said|aforesaid|foregoing|subject to|notwithstanding|this Act|these rules|there shall be|thereof|provided|that (?:person|court)|the (?:commission|board|minister))\b|\[/i;

const hasDigestLength = ({ length }: string) =>
  length >= MINIMUM_LENGTH && length <= MAXIMUM_LENGTH;

/** Supreme Court ratios on current law, preferring cases that others cite, recent cases and short texts. */
function listPrincipleCandidates(database: Database): DigestCandidate[] {
  return database
    .prepare<[], SectionRow>(
      `SELECT sections.id AS sectionId, documents.id AS documentId, body, 'Restated from ' || title || ' · ' || year AS source,
         min(4, (SELECT count(*) FROM case_citations WHERE cited_case_id = documents.id))
           + (year >= 1980) - length(body) / 60.0 AS score
       FROM principles
       JOIN sections ON sections.id = principles.section_id
       JOIN cases ON cases.document_id = principles.case_id
       JOIN documents ON documents.id = principles.case_id
       WHERE court = 'supreme' AND later_treatment IS NULL AND former_law IS NULL AND NOT is_obiter
         AND sections.id NOT IN (SELECT section_id FROM flagged_principles)`,
    )
    .all()
    .filter(({ body }) => hasDigestLength(body) && !DATED_PRINCIPLE_PATTERN.test(body))
    .map(({ body, ...row }) => ({ ...row, kind: 'principle', pinpoint: null, text: body }));
}

/**
 * Self-contained subsections of provisions that judgments cite. An amended Act is excluded, because
 * its copy may predate the amendment. The Constitution's copy is consolidated.
 */
function listProvisionCandidates(database: Database): DigestCandidate[] {
  const rows = database
    .prepare<[], SectionRow & { label: string }>(
      `SELECT sections.id AS sectionId, documents.id AS documentId, body, label, short_title AS source,
         count(*) AS score
       FROM section_citations
       JOIN sections ON sections.id = section_citations.section_id
       JOIN documents ON documents.id = sections.document_id
       JOIN instruments ON instruments.document_id = documents.id
       WHERE type = 'act' AND (status = 'unverified' OR instruments.kind = 'constitution')
         AND NOT (details ->> '$.copy.isBill' OR details ->> '$.copy.isNoisy')
       GROUP BY sections.id`,
    )
    .all();
  return rows.flatMap(({ body, label, source, ...row }) => {
    const paragraphs = parseSectionBody(body).filter((block) => block.type === 'paragraph');
    // Only an opening paragraph needs no earlier words, and only if no later one qualifies it.
    const [first, second] = paragraphs;
    const isComplete = second === undefined || (second.depth === 0 && second.marker !== null);
    if (!first || !isComplete || !/^[A-Z].*\.$/.test(first.text)) return [];
    if (!hasDigestLength(first.text) || DEPENDENT_PROVISION_PATTERN.test(first.text)) return [];
    return {
      ...row,
      kind: 'provision',
      pinpoint: first.pinpoint || null,
      text: `“${first.text}”`,
      source: `${label}${first.pinpoint} · ${source}`,
    };
  });
}

/** The opening paragraph of each written definition, preferring short ones. */
function listTermCandidates(database: Database): DigestCandidate[] {
  return database
    .prepare<[], { documentId: string; title: string; body: string }>(
      `SELECT documents.id AS documentId, title, body
       FROM documents JOIN sections ON sections.document_id = documents.id AND position = 0
       WHERE type = 'term' AND sections.id = documents.id || '/${WRITTEN_DEFINITION_SLUG}'`,
    )
    .all()
    .flatMap(({ documentId, title, body }) => {
      const [block] = parseSectionBody(body);
      if (block?.type !== 'paragraph' || !hasDigestLength(block.text)) return [];
      const text = `${title}: ${block.text}`;
      return {
        kind: 'term',
        documentId,
        sectionId: null,
        pinpoint: null,
        text,
        source: 'Law dictionary',
        score: -text.length,
      };
    });
}

/** Lists the candidates of each kind from best to worst. */
export function listDigestCandidates(database: Database): DigestCandidate[] {
  return [listPrincipleCandidates, listProvisionCandidates, listTermCandidates].flatMap(
    (listCandidates) =>
      listCandidates(database).sort((first, second) => second.score - first.score),
  );
}
