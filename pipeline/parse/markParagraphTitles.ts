const BEFORE_TITLE_SOURCE = String.raw`(?<=^|(?:[a-z]{2}\.|[\])]|(?:^|\n)# .*)\n)`;
const TITLE_SOURCE = String.raw`(?!.*\b(?:shall|is|are|may)\b)(?:[A-Z] ?[-–—] ?)?[A-Z][a-z][A-Za-z ,'’-]{3,80}[a-z]`;
/** An unpunctuated line between a sentence, note or subheading and a numbered paragraph. */
const PARAGRAPH_TITLE_PATTERN = new RegExp(
  String.raw`${BEFORE_TITLE_SOURCE}\t*(${TITLE_SOURCE})(?=\n\d+\.\t)`,
  'g',
);

/**
 * Marks the title above each numbered paragraph of a schedule as a subheading, and moves one that
 * ends a chunk to the start of the next. Returns one body for each of `chunks`.
 */
export function markParagraphTitles(chunks: string[]): string[] {
  const blocks = chunks.join('\n').replace(PARAGRAPH_TITLE_PATTERN, '# $1').split('\n');
  let startIndex = 0;
  let chunkEndIndex = 0;
  return chunks.map((chunk) => {
    chunkEndIndex += chunk.split('\n').length;
    const endsWithTitle =
      blocks[chunkEndIndex - 1]?.startsWith('# ') && /^\d/.test(blocks[chunkEndIndex] ?? '');
    const endIndex = endsWithTitle ? chunkEndIndex - 1 : chunkEndIndex;
    const body = blocks.slice(startIndex, endIndex).join('\n');
    startIndex = endIndex;
    return body;
  });
}
