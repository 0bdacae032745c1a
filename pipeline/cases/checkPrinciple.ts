import type { JudgmentParagraph, PrincipleEntry } from '@contracts/cases';

import { extractWords } from '@/lib/search/words';

const MINIMUM_SHARED_RATIO = 0.25;
const COPIED_RUN_LENGTH = 16;
const STEM_LENGTH = 5;
const STOP_WORDS = new Set(
  `the and that for with not where which are was has have its any from this must will may can such
   than only been his her their there when who upon into but does court`.split(/\s+/),
);

const stemWord = (word: string) => word.slice(0, STEM_LENGTH);

/** Returns the first `runLength` consecutive `words` that also occur in `sourceWords`, or null. */
export function findSharedRun(words: string[], sourceWords: string[], runLength: number) {
  const source = ` ${sourceWords.join(' ')} `;
  for (let start = 0; start + runLength <= words.length; start++) {
    const run = words.slice(start, start + runLength).join(' ');
    if (source.includes(` ${run} `)) return run;
  }
  return null;
}

/** Returns why an editor must compare `principle` with its lines, or null when it passes. */
export function findPrincipleFlag(
  { text, lines: [firstLine, lastLine] }: PrincipleEntry,
  fileLines: string[],
  paragraphs: JudgmentParagraph[],
): string | null {
  if (!paragraphs.some(([start, end]) => start <= lastLine && end >= firstLine)) {
    return `lines=${firstLine}-${lastLine} hold none of the court's words`;
  }
  const sourceWords = extractWords(fileLines.slice(firstLine - 1, lastLine).join(' '));
  const words = extractWords(text);
  const sourceStems = new Set(sourceWords.map(stemWord));
  const stems = [
    ...new Set(words.filter((word) => word.length > 2 && !STOP_WORDS.has(word)).map(stemWord)),
  ];
  const sharedRatio =
    stems.filter((stem) => sourceStems.has(stem)).length / Math.max(1, stems.length);
  if (sharedRatio < MINIMUM_SHARED_RATIO) {
    return `shares too little with its lines: sharedRatio=${sharedRatio.toFixed(2)}, minimum=${MINIMUM_SHARED_RATIO}`;
  }
  const copiedRun = findSharedRun(words, sourceWords, COPIED_RUN_LENGTH);
  return copiedRun && `copies ${COPIED_RUN_LENGTH} consecutive words: "${copiedRun}"`;
}
