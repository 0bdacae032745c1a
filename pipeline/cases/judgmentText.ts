import { existsSync } from 'node:fs';
import path from 'node:path';
import { deflateRawSync } from 'node:zlib';

import type { CaseEntry, JudgmentParagraph } from '@contracts/cases';

import { VERSUS_PATTERN } from '@/lib/cases/caseNames';
import { OPINION_HEADING_PATTERN } from '@/lib/cases/judgments';

import { readCopyText } from '../catalogue/copies';

const CAPTION_END = '===== JUDGMENT =====';
/** Starts a publisher's closing list, which runs to the end of the file. */
const CLOSING_LIST_PATTERN =
  /^\{?(?:(?:(?:nigerian|foreign) )?(?:cases?|statutes?|books?|rules? of court) (?:referred to|cited)(?:\W*$| in (?:the |this )?judge?ment(?:\W*$| \w+ v\.))|appearances?(?::|$))/i;
/** A heading further from the end than this is part of an opinion. */
const MAXIMUM_CLOSING_LIST_LENGTH = 12_000;
const EDITORIAL_LINE_PATTERN = /^\W*(?:editor['’]?s? note|practice area:|\dPLR\/|LEX ?\(\d{4}\))/i;
const EDITORIAL_MARKER_PATTERN = /-end!/g;

/** A file is hard-wrapped when more than this share of its lines start in lower case. */
const HARD_WRAP_RATIO = 0.3;
const SENTENCE_END_PATTERN = /(?:[a-z]{3}|[\d)])[.?!]["”’']?$|[:;][ -]*$|[.?!]["”]$/;
const PARAGRAPH_START_PATTERN = /^(?:["“‘]|[A-Z]|\(\w{1,4}\)|\d{1,2}\.)/;
/** In hard-wrapped text, a sentence that ends a line of at least this length continues its paragraph. */
const FULL_LINE_LENGTH = 55;
const MAXIMUM_JOINED_LENGTH = 900;

/** Returns the lines of the judgment file after checking its checksum, or null if it is absent. */
export function readJudgmentLines({ judgment }: CaseEntry, corpusDirectory: string) {
  if (!existsSync(path.join(corpusDirectory, judgment.path))) return null;
  return readCopyText(judgment, corpusDirectory).split('\n');
}

function findClosingListIndex(lines: JudgmentParagraph[]): number {
  let closingIndex = lines.length;
  let tailLength = 0;
  for (
    let index = lines.length - 1;
    index >= 0 && tailLength < MAXIMUM_CLOSING_LIST_LENGTH;
    index--
  ) {
    const text = lines[index]?.[2] ?? '';
    if (OPINION_HEADING_PATTERN.test(text) && !VERSUS_PATTERN.test(text)) break;
    if (CLOSING_LIST_PATTERN.test(text)) closingIndex = index;
    tailLength += text.length;
  }
  return closingIndex;
}

function joinWrappedLines(lines: JudgmentParagraph[], isHardWrapped: boolean): JudgmentParagraph[] {
  const paragraphs: JudgmentParagraph[] = [];
  let previousLine = '';
  for (const [lineNumber, , text] of lines) {
    const paragraph = paragraphs.at(-1);
    const endsParagraph =
      SENTENCE_END_PATTERN.test(previousLine) &&
      PARAGRAPH_START_PATTERN.test(text) &&
      (previousLine.length < FULL_LINE_LENGTH ||
        (paragraph?.[2].length ?? 0) > MAXIMUM_JOINED_LENGTH);
    const isContinuation = isHardWrapped
      ? !endsParagraph && !OPINION_HEADING_PATTERN.test(text)
      : /[a-z,]$/.test(previousLine) && /^[a-z]{2,} /.test(text);
    if (paragraph && isContinuation) {
      paragraph[1] = lineNumber;
      paragraph[2] += ` ${text}`;
    } else {
      paragraphs.push([lineNumber, lineNumber, text]);
    }
    previousLine = text;
  }
  return paragraphs;
}

/** Returns the opinions, without the publisher's caption, notes and closing lists. */
export function extractParagraphs(fileLines: string[]): JudgmentParagraph[] {
  const captionEndIndex = fileLines.findIndex((line) => line.trim() === CAPTION_END);
  const lines = fileLines
    .map((line, index): JudgmentParagraph => [
      index + 1,
      index + 1,
      line.replace(EDITORIAL_MARKER_PATTERN, '').trim(),
    ])
    .slice(captionEndIndex + 1)
    .filter(([, , text]) => text !== '' && !EDITORIAL_LINE_PATTERN.test(text));
  const lowerCaseCount = lines.filter(([, , text]) => /^[a-z]/.test(text)).length;
  return joinWrappedLines(
    lines.slice(0, findClosingListIndex(lines)),
    lowerCaseCount > lines.length * HARD_WRAP_RATIO,
  );
}

/** Escapes every non-ASCII character, so that the app needs no UTF-8 decoder written in JavaScript. */
export function compressParagraphs(paragraphs: JudgmentParagraph[]): Uint8Array {
  const json = JSON.stringify(paragraphs).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return deflateRawSync(json);
}
