import { MAXIMUM_IMPACT } from '@/lib/assistant/indexFormat';
import { extractTerms, listBigrams } from '@/lib/assistant/terms';
import { extractWords } from '@/lib/search/words';

import type { IndexedPassage } from './listPassages';

/** BM25F parameters. A field of `typicalLength` terms is not normalised. */
export const FIELDS = {
  keywords: { weight: 2.2, lengthNormalisation: 0.3, typicalLength: 25 },
  heading: { weight: 2.2, lengthNormalisation: 0.4, typicalLength: 4 },
  summary: { weight: 1.2, lengthNormalisation: 0.3, typicalLength: 22 },
  body: { weight: 0.7, lengthNormalisation: 0.75, typicalLength: 70 },
  citations: { weight: 0.5, lengthNormalisation: 0.7, typicalLength: 50 },
  division: { weight: 0.4, lengthNormalisation: 0.3, typicalLength: 5 },
  title: { weight: 0.9, lengthNormalisation: 0, typicalLength: 1 },
};
export const SATURATION = { k1: 1.4 };

type FieldName = keyof typeof FIELDS;
export type TermEntry = { postings: number[]; guideCount: number };

const GUIDE_FIELDS: FieldName[] = ['keywords', 'summary', 'heading'];
/** Long numbers and run-together words are misprints or table data that nobody asks about. */
const UNSEARCHABLE_TERM_PATTERN = /\d{5}|\d[a-z]+\d|\S{22}/;

function listFieldTexts(passage: IndexedPassage, citingTexts: string[]): Record<FieldName, string> {
  const isCase = passage.documentType === 'case';
  const aliases = JSON.parse(passage.aliases ?? '[]') as string[];
  return {
    keywords: passage.keywords ?? '',
    // A holding is found by its case's name, and a principle's heading is only its topic.
    heading: isCase ? (passage.kind === 'principle' ? '' : passage.title) : passage.heading,
    summary: passage.summary ?? '',
    body: passage.body,
    citations: citingTexts.join('\n'),
    division: isCase ? passage.heading : passage.division,
    title: [...new Set(extractWords([passage.title, ...aliases].join(' ')))].join(' '),
  };
}

/** Inverts `passages`. Of the two-word terms, only those in `indexedBigrams` are kept. */
export function buildPostings(
  passages: IndexedPassage[],
  citingTexts: Map<string, string[]>,
  indexedBigrams: Set<string>,
): Map<string, TermEntry> {
  const entries = new Map<string, TermEntry>();
  for (const passage of passages) {
    const frequencies = new Map<string, number>();
    const guideTerms = new Set<string>();
    const texts = listFieldTexts(passage, citingTexts.get(passage.id) ?? []);
    for (const name of Object.keys(FIELDS) as FieldName[]) {
      const { weight, lengthNormalisation, typicalLength } = FIELDS[name];
      const terms = extractTerms(texts[name]);
      const increment = weight / (1 + lengthNormalisation * (terms.length / typicalLength - 1));
      const isGuideField = passage.summary !== null && GUIDE_FIELDS.includes(name);
      for (const term of [
        ...terms,
        ...listBigrams(terms).filter((bigram) => indexedBigrams.has(bigram)),
      ]) {
        frequencies.set(term, (frequencies.get(term) ?? 0) + increment);
        if (isGuideField) guideTerms.add(term);
      }
    }
    for (const [term, frequency] of frequencies) {
      const impact = Math.round((MAXIMUM_IMPACT * frequency) / (SATURATION.k1 + frequency));
      if (impact === 0 || UNSEARCHABLE_TERM_PATTERN.test(term)) continue;
      const entry = entries.get(term) ?? { postings: [], guideCount: 0 };
      entry.postings.push(passage.rowId, impact);
      if (guideTerms.has(term)) entry.guideCount++;
      entries.set(term, entry);
    }
  }
  return entries;
}
