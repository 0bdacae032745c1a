import { escapeHtml } from '@/lib/format/escapeHtml';

import {
  type Block,
  BLOCK_STYLES,
  type BlockStyle,
  type DraftDocument,
  FONT_NAME,
  LIST_INDENT_POINTS,
  type Run,
  SPACE_AFTER_POINTS,
} from './documentModel';

/** Word measures line spacing in lines of the font, and CSS in multiples of its size. */
const FONT_LINE_HEIGHT_RATIO = 1.15;

function writeStyleRule(name: string, style: BlockStyle): string {
  const declarations = [
    `text-align: ${style.alignment}`,
    `padding-top: ${style.spaceBeforePoints ?? 0}pt`,
    `margin-left: ${(style.indentRatio ?? 0) * 100}%`,
    style.isBold && 'font-weight: bold',
    style.isCapitalized && 'text-transform: uppercase',
    style.isUnderlined && 'text-decoration: underline',
    style.keepsLines && 'break-inside: avoid',
  ];
  return `.${name} { ${declarations.filter(Boolean).join('; ')} }`;
}

function writeStyleSheet({ fontSizePoints, lineSpacing }: DraftDocument): string {
  return `
    @page { size: A4; @bottom-center { content: counter(page); font: 10pt '${FONT_NAME}', serif } }
    body { margin: 0; font: ${fontSizePoints}pt/${lineSpacing * FONT_LINE_HEIGHT_RATIO} '${FONT_NAME}', serif }
    p { margin: 0 0 ${SPACE_AFTER_POINTS}pt; white-space: pre-wrap; overflow-wrap: break-word }
    ${Object.entries(BLOCK_STYLES)
      .map(([name, style]) => writeStyleRule(name, style))
      .join('\n')}
    .level-0 { margin-left: ${LIST_INDENT_POINTS}pt }
    .level-1 { margin-left: ${LIST_INDENT_POINTS * 2}pt }
    .label { float: left; margin-left: -${LIST_INDENT_POINTS}pt }
    .columns { display: flex; align-items: flex-end }
    .leader { flex: 1 0 24pt; margin: 0 4pt 0.35em; border-bottom: 1pt dotted }
    .trailing { flex: none; max-width: 55%; text-align: right }
    .page-break { break-before: page }
    .keep-together { break-inside: avoid }`;
}

function writeRuns(runs: Run[]): string {
  return runs
    .map(({ text, isBold }) => (isBold ? `<b>${escapeHtml(text)}</b>` : escapeHtml(text)))
    .join('');
}

function writeBlock({ style, runs, trailingRuns, numbering }: Block): string {
  const classNames = [style, numbering && `level-${numbering.level}`, trailingRuns && 'columns'];
  const label = numbering ? `<span class="label">${numbering.label}</span>` : '';
  const content = trailingRuns
    ? `<span>${writeRuns(runs)}</span><span class="leader"></span><span class="trailing">${writeRuns(trailingRuns)}</span>`
    : writeRuns(runs);
  return `<p class="${classNames.filter(Boolean).join(' ')}">${label}${content}</p>`;
}

/** WebKit ignores `break-after: avoid`, so consecutive `keepsWithNext` blocks share a `break-inside: avoid` element. */
function writeBlocks(blocks: Block[]): string {
  return blocks
    .map((block, index) => {
      const isKeptWithPrevious = blocks[index - 1]?.keepsWithNext;
      return [
        block.startsPage && '<div class="page-break"></div>',
        block.keepsWithNext && !isKeptWithPrevious && '<div class="keep-together">',
        writeBlock(block),
        !block.keepsWithNext && isKeptWithPrevious && '</div>',
      ]
        .filter(Boolean)
        .join('');
    })
    .join('\n');
}

/** Returns the page that is printed to PDF. The sharing service sets the margins. */
export function writeHtml(document: DraftDocument, title: string): string {
  return `<!DOCTYPE html><html lang="en-NG"><head><meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)}</title><style>${writeStyleSheet(document)}</style></head>
    <body>${writeBlocks(document.blocks)}</body></html>`;
}
