import { listDefinedTerms } from '@/lib/assistant/definedTerms';
import { buildNumberTerm, MAXIMUM_IMPACT } from '@/lib/assistant/indexFormat';
import { extractTerms } from '@/lib/assistant/terms';
import { extractWords } from '@/lib/search/words';

import type { IndexedPassage } from './listPassages';

/** BM25F parameters. A field of `typicalLength` terms is not normalized. */
const FIELDS = {
  keywords: { weight: 2.2, lengthNormalization: 0.3, typicalLength: 25 },
  heading: { weight: 2.2, lengthNormalization: 0.4, typicalLength: 4 },
  summary: { weight: 1.2, lengthNormalization: 0.3, typicalLength: 22 },
  body: { weight: 0.7, lengthNormalization: 0.75, typicalLength: 70 },
  definitions: { weight: 0.8, lengthNormalization: 0, typicalLength: 1 },
  citations: { weight: 0.5, lengthNormalization: 0.7, typicalLength: 50 },
  division: { weight: 0.4, lengthNormalization: 0.3, typicalLength: 5 },
  title: { weight: 0.9, lengthNormalization: 0, typicalLength: 1 },
};
/** BM25's k1: the weighted frequency that gives half the maximum impact. */
const SATURATION_FREQUENCY = 1.4;

type FieldName = keyof typeof FIELDS;
type TermEntry = { postings: number[]; topicCount: number };

/** A provision's own number counts as a strong match. One-digit words are never searched. */
const NUMBER_FREQUENCY = 10;

const GUIDE_FIELDS: FieldName[] = ['keywords', 'summary'];
/** Matches long numbers and run-together words, which are table data or misprints. */
const UNSEARCHABLE_TERM_PATTERN = /\d{5}|\d[a-z]+\d|\S{22}/;

const joinUniqueWords = (texts: string[]) => [...new Set(extractWords(texts.join(' ')))].join(' ');

function listFieldTexts(passage: IndexedPassage, citingTexts: string[]): Record<FieldName, string> {
  const isPrinciple = passage.kind === 'principle';
  const isHolding = passage.documentType === 'case' && !isPrinciple;
  const aliases = JSON.parse(passage.aliases ?? '[]') as string[];
  return {
    keywords: passage.keywords ?? '',
    // A holding is found by its case's name.
    heading: isHolding ? passage.title : isPrinciple ? '' : passage.heading,
    // A principle is already a plain summary, and its heading is only its topic.
    summary: isPrinciple ? `${passage.heading}\n${passage.body}` : (passage.summary ?? ''),
    body: passage.body,
    definitions: joinUniqueWords(listDefinedTerms(passage.body)),
    citations: citingTexts.join('\n'),
    division: isPrinciple ? passage.heading : passage.division,
    title: joinUniqueWords([passage.title, ...aliases]),
  };
}

/** Returns a function that lists the adjacent pairs of its terms that are in `indexedBigrams`. */
function createBigramLister(indexedBigrams: Set<string>) {
  const firstTerms = new Set([...indexedBigrams].map((bigram) => bigram.split(' ')[0]));
  return (terms: string[]) =>
    terms.flatMap((term, index) => {
      const bigram = firstTerms.has(term) ? `${term} ${terms[index + 1]}` : '';
      return indexedBigrams.has(bigram) ? [bigram] : [];
    });
}

/** Inverts `passages`. Of the two-word terms, only those in `indexedBigrams` are kept. */
export function buildPostings(
  passages: IndexedPassage[],
  citingTexts: Map<string, string[]>,
  indexedBigrams: Set<string>,
): Map<string, TermEntry> {
  const entries = new Map<string, TermEntry>();
  const listBigrams = createBigramLister(indexedBigrams);
  for (const passage of passages) {
    const frequencies = new Map<string, number>();
    if (/^\d\d/.test(passage.number ?? '')) {
      frequencies.set(buildNumberTerm(passage.number ?? ''), NUMBER_FREQUENCY);
    }
    const topicTerms = new Set<string>();
    const texts = listFieldTexts(passage, citingTexts.get(passage.id) ?? []);
    for (const name of Object.keys(FIELDS) as FieldName[]) {
      const { weight, lengthNormalization, typicalLength } = FIELDS[name];
      const terms = extractTerms(texts[name]);
      const increment = weight / (1 + lengthNormalization * (terms.length / typicalLength - 1));
      const isTopicField =
        name === 'heading' || (passage.summary !== null && GUIDE_FIELDS.includes(name));
      for (const term of [...terms, ...listBigrams(terms)]) {
        frequencies.set(term, (frequencies.get(term) ?? 0) + increment);
        if (isTopicField) topicTerms.add(term);
      }
    }
    for (const [term, frequency] of frequencies) {
      const impact = Math.round((MAXIMUM_IMPACT * frequency) / (SATURATION_FREQUENCY + frequency));
      if (impact === 0 || UNSEARCHABLE_TERM_PATTERN.test(term)) continue;
      const entry = entries.get(term) ?? { postings: [], topicCount: 0 };
      entry.postings.push(passage.rowId, impact);
      if (topicTerms.has(term)) entry.topicCount++;
      entries.set(term, entry);
    }
  }
  return entries;
}
