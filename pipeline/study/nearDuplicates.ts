import type { Question } from '@contracts/questions';

import { extractWords } from '@/lib/search/words';

type ComparedQuestion = Pick<Question, 'id' | 'stem' | 'options' | 'correctIndex'>;
type SimilarPair = { firstId: string; secondId: string; similarity: number };

const NEAR_DUPLICATE_SIMILARITY = 0.8;

function listBigrams({ stem, options, correctIndex }: ComparedQuestion): Set<string> {
  const words = extractWords(`${stem} ${options[correctIndex]}`);
  return new Set(words.slice(1).map((word, index) => `${words[index]} ${word}`));
}

/** `similarity` is the Jaccard index of the word bigrams in the stem and the correct option. */
export function findSimilarPairs(
  questions: ComparedQuestion[],
  minimumSimilarity = NEAR_DUPLICATE_SIMILARITY,
): SimilarPair[] {
  type Entry = { id: string; bigramCount: number };
  const entriesByBigram = new Map<string, Entry[]>();
  return questions.flatMap((question) => {
    const bigrams = listBigrams(question);
    const entry = { id: question.id, bigramCount: bigrams.size };
    const sharedCounts = new Map<Entry, number>();
    for (const bigram of bigrams) {
      const entries = entriesByBigram.get(bigram) ?? [];
      for (const other of entries) sharedCounts.set(other, (sharedCounts.get(other) ?? 0) + 1);
      entries.push(entry);
      entriesByBigram.set(bigram, entries);
    }
    return [...sharedCounts]
      .map(([other, sharedCount]) => ({
        firstId: other.id,
        secondId: entry.id,
        similarity: sharedCount / (other.bigramCount + entry.bigramCount - sharedCount),
      }))
      .filter(({ similarity }) => similarity >= minimumSimilarity);
  });
}
