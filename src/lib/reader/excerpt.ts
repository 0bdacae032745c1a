import { type BodyBlock, parseSectionBody } from './sectionBody';

const OMISSION: BodyBlock = {
  type: 'paragraph',
  depth: 0,
  marker: null,
  text: '…',
  isProviso: false,
  pinpoint: '',
};

/** Lists the pinpoints that identify exactly one paragraph of `body`. */
export function listPinpoints(body: string): string[] {
  const pinpoints = parseSectionBody(body).flatMap((block) =>
    block.type === 'paragraph' && block.marker?.startsWith('(') ? [block.pinpoint] : [],
  );
  return pinpoints.filter(
    (pinpoint) => pinpoints.indexOf(pinpoint) === pinpoints.lastIndexOf(pinpoint),
  );
}

/**
 * Selects the paragraph at `pinpoint` with its descendants, and the opening words, closing words
 * and provisos of its ancestors. An ellipsis replaces each omission between selected blocks.
 */
export function selectExcerptBlocks(body: string, pinpoint: string): BodyBlock[] {
  const excerpt: BodyBlock[] = [];
  let isSelected = pinpoint === '';
  let hasOmission = false;
  for (const block of parseSectionBody(body)) {
    // A table or subheading belongs to the paragraph before it.
    if (block.type === 'paragraph') {
      isSelected = block.pinpoint.startsWith(pinpoint) || pinpoint.startsWith(block.pinpoint);
    }
    if (isSelected) excerpt.push(...(hasOmission ? [OMISSION, block] : [block]));
    hasOmission = !isSelected && excerpt.length > 0;
  }
  return excerpt;
}

function formatBlock(block: BodyBlock, baseDepth: number): string {
  if (block.type === 'table') return block.rows.map((cells) => cells.join(' | ')).join('\n');
  if (block.type === 'subheading') return block.text;
  const indentation = '    '.repeat(Math.max(0, block.depth - baseDepth));
  return indentation + [block.marker, block.text].filter(Boolean).join(' ');
}

export function formatExcerpt(body: string, pinpoint: string): string {
  const blocks = selectExcerptBlocks(body, pinpoint);
  const baseDepth = blocks[0]?.type === 'paragraph' ? blocks[0].depth : 0;
  return blocks.map((block) => formatBlock(block, baseDepth)).join('\n');
}
