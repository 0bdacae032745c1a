import { type BodyBlock, parseSectionBody } from '@/lib/reader/sectionBody';

/** A run of blocks that can be read alone: a subsection with its list, closing words and provisos. */
export type Clause = {
  blocks: BodyBlock[];
  text: string;
  /** The subsection's marker, such as "(2)". */
  pinpoint: string | null;
  /** The index of the clause whose opening words this one depends on. */
  leadInIndex: number | null;
};

const NUMBER_MARKER_PATTERN = /^(\(\d+[A-Z]?\)|\d+[A-Z]?\.?)$/i;
const DEFINITION_PATTERN = /^["“‘'][^"”]{2,80}["”’']/;
const OPEN_ENDING_PATTERN = /(?:[-–—:]|\bfollowing\b[^.]*)\s*$/;
const CAPTION_PATTERN = /^(?!.*\b(?:shall|may|is|are)\b)[A-Z].{0,70}(?:[a-z]|etc\.)$/;
const SENTENCE_ENDING_PATTERN = /\.["”’)]*\s*$/;

export function getBlockText(block: BodyBlock): string {
  return block.type === 'table' ? block.rows.map((row) => row.join(' | ')).join('\n') : block.text;
}

/** Removes and returns a last line that is the caption of the next clause, as in "Stealing wills". */
function removeTrailingCaption({ blocks }: Clause): BodyBlock[] {
  const [previousBlock, lastBlock] = blocks.slice(-2);
  if (!previousBlock || !lastBlock) return [];
  const isCaption =
    lastBlock.type === 'subheading' ||
    (lastBlock.type === 'paragraph' &&
      lastBlock.marker === null &&
      !lastBlock.isProviso &&
      CAPTION_PATTERN.test(lastBlock.text) &&
      SENTENCE_ENDING_PATTERN.test(getBlockText(previousBlock)));
  return isCaption ? blocks.splice(-1) : [];
}

export function splitClauses(body: string): Clause[] {
  const clauses: Clause[] = [];
  let definitionsIndex: number | null = null;
  let isInNumberedList = false;
  let previousText = '';
  for (const block of parseSectionBody(body)) {
    const text = getBlockText(block);
    const paragraph = block.type === 'paragraph' ? block : null;
    const isNumbered = paragraph?.depth === 0 && NUMBER_MARKER_PATTERN.test(paragraph.marker ?? '');
    const isDefinition = paragraph?.marker === null && DEFINITION_PATTERN.test(text);
    // The Criminal Code numbers the items of a list as other Acts number their subsections.
    if (isNumbered) {
      isInNumberedList = isInNumberedList
        ? !SENTENCE_ENDING_PATTERN.test(previousText) || /^[a-z]/.test(text)
        : /^\(?1\b/.test(paragraph.marker ?? '') && OPEN_ENDING_PATTERN.test(previousText);
    }
    const current = clauses.at(-1);
    if (isDefinition && current) definitionsIndex ??= clauses.length - 1;
    else if (isNumbered) definitionsIndex = null;

    if (current && !isDefinition && !(isNumbered && !isInNumberedList)) {
      current.blocks.push(block);
      current.text += `\n${text}`;
    } else {
      const pinpoint = paragraph?.pinpoint || null;
      const caption = current && isNumbered ? removeTrailingCaption(current) : [];
      clauses.push({ blocks: [...caption, block], text, pinpoint, leadInIndex: definitionsIndex });
    }
    previousText = text;
  }
  return clauses;
}
