import {
  AlignmentType,
  Document,
  Footer,
  type ILevelsOptions,
  type IParagraphStyleOptions,
  LeaderType,
  LevelFormat,
  Packer,
  PageNumber,
  Paragraph,
  Tab,
  TabStopType,
  TextRun,
} from 'docx';

import {
  type Block,
  BLOCK_STYLES,
  type BlockStyle,
  type DraftDocument,
  FONT_NAME,
  LIST_INDENT_POINTS,
  PAGE_MARGIN_POINTS,
  type Run,
  SPACE_AFTER_POINTS,
} from './documentModel';

const TWIPS_PER_POINT = 20;
const SINGLE_LINE_SPACING = 240;
const A4_TWIPS = { width: 11906, height: 16838 };
const MARGIN_TWIPS = PAGE_MARGIN_POINTS * TWIPS_PER_POINT;
const TEXT_WIDTH_TWIPS = A4_TWIPS.width - 2 * MARGIN_TWIPS;
const LIST_INDENT_TWIPS = LIST_INDENT_POINTS * TWIPS_PER_POINT;
/** The mean width of a bold capital, as a fraction of the font size. */
const CAPITAL_WIDTH_RATIO = 0.7;

const LIST_LEVELS: ILevelsOptions[] = [
  { format: LevelFormat.DECIMAL, text: '%1.' },
  { format: LevelFormat.LOWER_LETTER, text: '(%2)' },
].map((options, level) => ({
  ...options,
  level,
  style: {
    paragraph: { indent: { left: LIST_INDENT_TWIPS * (level + 1), hanging: LIST_INDENT_TWIPS } },
  },
}));

const getStyleId = (styleName: string) => `Draft-${styleName}`;
const getListReference = (listIndex: number) => `list-${listIndex}`;

function createParagraphStyle(styleName: string, style: BlockStyle): IParagraphStyleOptions {
  return {
    id: getStyleId(styleName),
    name: `Draft ${styleName}`,
    quickFormat: true,
    run: {
      bold: style.isBold,
      allCaps: style.isCapitalized,
      underline: style.isUnderlined ? {} : undefined,
    },
    paragraph: {
      alignment: style.alignment === 'justify' ? AlignmentType.JUSTIFIED : style.alignment,
      keepLines: style.keepsLines,
      outlineLevel: ({ title: 0, heading: 1 } as Record<string, number>)[styleName],
      spacing: { before: (style.spaceBeforePoints ?? 0) * TWIPS_PER_POINT },
      indent: style.indentRatio
        ? { left: Math.round(style.indentRatio * TEXT_WIDTH_TWIPS) }
        : undefined,
    },
  };
}

function createTextRuns(runs: Run[]): TextRun[] {
  return runs.flatMap(({ text, isBold }) =>
    text
      .split('\n')
      .map(
        (line, index) =>
          new TextRun({ text: line, bold: isBold || undefined, break: index > 0 ? 1 : 0 }),
      ),
  );
}

/** An estimate for `runs` in bold capitals. */
function isWiderThanLine(runs: Run[], fontSizePoints: number): boolean {
  const characterCount = runs.reduce((count, { text }) => count + text.length, 0);
  return characterCount * fontSizePoints * CAPITAL_WIDTH_RATIO * TWIPS_PER_POINT > TEXT_WIDTH_TWIPS;
}

function createParagraph(
  { style, runs, trailingRuns, numbering, ...block }: Block,
  fontSizePoints: number,
): Paragraph {
  // Word stretches a justified line that ends in a line break.
  const isJustificationUnsafe =
    BLOCK_STYLES[style].alignment === 'justify' && runs.some(({ text }) => text.includes('\n'));
  // A role that wrapped after its tab would be split, and would continue at the left margin.
  const isRoleOnOwnLine =
    style === 'party' && isWiderThanLine([...runs, ...(trailingRuns ?? [])], fontSizePoints);
  const trailingChildren = trailingRuns && [
    new TextRun({ break: isRoleOnOwnLine ? 1 : 0, children: [new Tab()] }),
    ...createTextRuns(trailingRuns),
  ];
  return new Paragraph({
    style: getStyleId(style),
    alignment: isJustificationUnsafe ? AlignmentType.LEFT : undefined,
    pageBreakBefore: block.startsPage,
    keepNext: block.keepsWithNext || undefined,
    widowControl: true,
    numbering: numbering && {
      reference: getListReference(numbering.listIndex),
      level: numbering.level,
      custom: true,
    },
    tabStops: trailingRuns && [
      { type: TabStopType.RIGHT, position: TEXT_WIDTH_TWIPS, leader: LeaderType.DOT },
    ],
    children: [...createTextRuns(runs), ...(trailingChildren ?? [])],
  });
}

export async function writeDocx(document: DraftDocument, title: string): Promise<Uint8Array> {
  const listIndexes = new Set(
    document.blocks.flatMap(({ numbering }) => numbering?.listIndex ?? []),
  );
  const pageNumber = new Paragraph({
    alignment: AlignmentType.CENTER,
    children: [new TextRun({ children: [PageNumber.CURRENT], size: 20 })],
  });
  const file = new Document({
    title,
    creator: 'Coram',
    lastModifiedBy: 'Coram',
    styles: {
      default: {
        document: {
          run: { font: FONT_NAME, size: document.fontSizePoints * 2, language: { value: 'en-GB' } },
          paragraph: {
            spacing: {
              after: SPACE_AFTER_POINTS * TWIPS_PER_POINT,
              line: Math.round(document.lineSpacing * SINGLE_LINE_SPACING),
              lineRule: 'auto',
            },
          },
        },
      },
      paragraphStyles: Object.entries(BLOCK_STYLES).map(([name, style]) =>
        createParagraphStyle(name, style),
      ),
    },
    numbering: {
      config: Array.from(listIndexes, (index) => ({
        reference: getListReference(index),
        levels: LIST_LEVELS,
      })),
    },
    sections: [
      {
        properties: {
          page: {
            size: A4_TWIPS,
            margin: {
              top: MARGIN_TWIPS,
              right: MARGIN_TWIPS,
              bottom: MARGIN_TWIPS,
              left: MARGIN_TWIPS,
            },
          },
        },
        footers: { default: new Footer({ children: [pageNumber] }) },
        children: document.blocks.map((block) => createParagraph(block, document.fontSizePoints)),
      },
    ],
  });
  // `toBlob` and `toBuffer` fail on Hermes.
  return new Uint8Array(await Packer.toArrayBuffer(file));
}
