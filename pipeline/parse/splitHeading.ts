import { calculateSimilarity, compactText, isOperativeText } from './text';

export const HEADING_SIMILARITY_THRESHOLD = 0.75;
const MAXIMUM_HEADING_LENGTH = 200;
const SENTENCE_START_PATTERN =
  /(?<=[a-z.)]) (?=\( ?[1l] ?\) ?[A-Z]|(?:The|An?|Any|Where|When|Whenever|If|In|No|Nothing|Notwithstanding|Every|Each|All|Subject|Unless|Except|These|This|There|It|For|On|Upon|After|Before|At|As|Save|Without) [a-z]|(?:Where|If) ?[—–-]$|Th(?:is|ese|e) (?:Act|Rules|Order|Minister|President|Board|Council|Commission|Court)\b)/;

const OPENING_WORD_PATTERN = /^(?:The|An?|This|Section \d+) /;
const OPEN_ENDING_PATTERN = /\b(?:the|of|to|by|in|for|and|be)$/;

export type HeadingSplit = { heading: string; remainder: string };

export function cleanHeading(heading: string): string {
  return heading.replace(/^[\s.,:—–-]+|(?<!\betc)[\s.:—–-]+$/gi, '');
}

/** Splits `text` after the words that match `expectedHeading`, or returns null. */
export function splitExpectedHeading(text: string, expectedHeading: string): HeadingSplit | null {
  const expectedLength = compactText(expectedHeading).length;
  let bestSplit: HeadingSplit | null = null;
  let bestSimilarity = HEADING_SIMILARITY_THRESHOLD;
  // A heading ends at the end of the line or before the start of a sentence.
  for (const { index } of text.slice(0, 400).matchAll(/ (?=[A-Z("“[])|(?=\(1\))|$/g)) {
    const heading = text.slice(0, index);
    const headingLength = compactText(heading).length;
    if (bestSimilarity === 1 || headingLength > expectedLength * 1.5) break;
    if (headingLength < expectedLength * 0.6) continue;
    const similarity = calculateSimilarity(heading, expectedHeading);
    if (similarity > bestSimilarity) {
      bestSimilarity = similarity;
      bestSplit = { heading, remainder: text.slice(index).trim() };
    }
  }
  return bestSplit;
}

/**
 * True when the words that resemble `expectedHeading` are the start of the provision's first
 * sentence: "The functions of the" for "Functions of the Board".
 */
export function isSentenceOpening({ heading, remainder }: HeadingSplit, expectedHeading: string) {
  const [openingWord] = OPENING_WORD_PATTERN.exec(heading) ?? [];
  const hasAddedOpening = openingWord !== undefined && !expectedHeading.startsWith(openingWord);
  const hasAddedVerb = [/\bshall\b/, /\b(?:is|are) (?:to|[a-z]+ed)\b/].some(
    (pattern) => pattern.test(heading) && !pattern.test(expectedHeading),
  );
  const isComplete =
    !OPEN_ENDING_PATTERN.test(heading) &&
    !/[,:—–-]$/.test(heading) &&
    (remainder === '' || `a ${remainder}`.search(SENTENCE_START_PATTERN) === 1);
  return hasAddedOpening ? hasAddedVerb || !isComplete : hasAddedVerb && !isComplete;
}

/** True when `nextText` is the last line of `heading`, and `followingText` starts the provision. */
export function isHeadingEnd(heading: string, nextText = '', followingText = ''): boolean {
  const isShortTitle = /^[A-Z][\w. ]{2,30}$/.test(nextText) && isHeadingText(nextText);
  return (
    isShortTitle &&
    !/[.]$/.test(heading) &&
    (OPEN_ENDING_PATTERN.test(heading)
      ? /^(?:\(1\)|[A-Z])/.test(followingText)
      : heading.length > 60 && followingText.startsWith('(1)'))
  );
}

function isHeadingText(text: string): boolean {
  return (
    text.length <= MAXIMUM_HEADING_LENGTH &&
    /^["“]?[A-Z]/.test(text) &&
    !isOperativeText(text) &&
    !/^(?:Where|When|If|Any|Every|Subject to|Notwithstanding|In th(?:is|ese)|For the purposes?|There|A person)\b|\b(?:may|is|are|must)\b.*\.$|[,;:—–-]$/.test(
      text,
    )
  );
}

/** Separates a heading from the text after a provision's number, without an arrangement entry. */
export function splitPrintedHeading(text: string, nextText: string | undefined): HeadingSplit {
  const sentenceIndex = text.search(SENTENCE_START_PATTERN);
  const leadingText = text.slice(0, sentenceIndex);
  const isHeading = isHeadingText(leadingText) || /^When [a-z ]{10,80}$/.test(leadingText);
  if (sentenceIndex > 0 && isHeading && !/^(?:The|An?) /.test(text)) {
    return { heading: leadingText, remainder: text.slice(sentenceIndex).trim() };
  }
  const isFollowedBySentence = /^(?:["“[]?[A-Z]|\( ?[1lI] ?\))/.test(nextText ?? '');
  const isWrappedSentence = /^(?:The|An?|No) /.test(text) && text.length > 60;
  return isHeadingText(text) && isFollowedBySentence && !isWrappedSentence
    ? { heading: text, remainder: '' }
    : { heading: '', remainder: text };
}
