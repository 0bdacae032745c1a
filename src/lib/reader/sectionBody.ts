/**
 * A section's body holds one block a line.
 *
 * - Leading tabs give the indentation depth.
 * - A tab after a printed marker ("(1)", "(a)", "3.", "•") separates it from the text.
 * - "# " starts a subheading.
 * - Consecutive lines of the form "| cell | cell |" are one table.
 */
export type ParagraphBlock = {
  type: 'paragraph';
  depth: number;
  marker: string | null;
  text: string;
  isProviso: boolean;
  /** The bracketed markers that lead to this paragraph: "(6)(c)". */
  pinpoint: string;
};
export type SubheadingBlock = { type: 'subheading'; text: string };
export type TableBlock = { type: 'table'; rows: string[][] };
export type BodyBlock = ParagraphBlock | SubheadingBlock | TableBlock;

const PARAGRAPH_PATTERN = /^(\t*)(?:([^\t]+)\t)?(.*)$/s;
const PROVISO_PATTERN = /^provided\b/i;

export function parseSectionBody(body: string): BodyBlock[] {
  const blocks: BodyBlock[] = [];
  const markersByDepth: string[] = [];

  for (const line of body.split('\n')) {
    if (line.trim() === '') continue;

    if (line.startsWith('# ')) {
      blocks.push({ type: 'subheading', text: line.slice(2) });
    } else if (line.startsWith('|') && line.endsWith('|')) {
      const cells = line
        .slice(1, -1)
        .split('|')
        .map((cell) => cell.trim());
      const previousBlock = blocks.at(-1);
      if (previousBlock?.type === 'table') previousBlock.rows.push(cells);
      else blocks.push({ type: 'table', rows: [cells] });
    } else {
      const [, indentation = '', marker = null, text = ''] = PARAGRAPH_PATTERN.exec(line) ?? [];
      const depth = indentation.length;
      if (marker !== null) {
        markersByDepth.length = depth;
        markersByDepth[depth] = marker.startsWith('(') ? marker : '';
      }
      const pinpoint = markersByDepth.slice(0, depth + 1).join('');
      blocks.push({
        type: 'paragraph',
        depth,
        marker,
        text,
        isProviso: PROVISO_PATTERN.test(text),
        pinpoint,
      });
    }
  }
  return blocks;
}

/** Returns the body without its layout characters, one block a line. */
export function convertBodyToPlainText(body: string): string {
  return body.replace(/^(\t+|# )/gm, '').replaceAll('\t', ' ');
}
