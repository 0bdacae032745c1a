/** The model from which the preview, the DOCX and the PDF are all rendered. */
export type DraftDocument = {
  fontSizePoints: number;
  lineSpacing: number;
  blocks: Block[];
};

/** `text` may contain line breaks. */
export type Run = { text: string; isBold: boolean; isMissing: boolean };

export type Block = {
  style: BlockStyleName;
  runs: Run[];
  /** Set against the right margin, after a dotted leader. */
  trailingRuns?: Run[];
  numbering?: { listIndex: number; level: number; label: string };
  /** Set on the first block of each named part. */
  partName?: string;
  startsPage?: boolean;
  keepsWithNext?: boolean;
};

export type BlockStyle = {
  alignment: 'left' | 'center' | 'right' | 'justify';
  isBold?: boolean;
  /** Capitals are formatting: the text stays as the user typed it. */
  isCapitalized?: boolean;
  isUnderlined?: boolean;
  /** Never splits across pages. */
  keepsLines?: boolean;
  spaceBeforePoints?: number;
  /** The left indent, as a fraction of the text width. */
  indentRatio?: number;
};

const HEADING = { isBold: true, isCapitalized: true, keepsLines: true } as const;
const SIGNATURE = { alignment: 'left', keepsLines: true, spaceBeforePoints: 22 } as const;

const blockStyles = {
  paragraph: { alignment: 'justify' },
  numbered: { alignment: 'justify' },
  title: { ...HEADING, alignment: 'center', isUnderlined: true, spaceBeforePoints: 10 },
  heading: { ...HEADING, alignment: 'left', spaceBeforePoints: 6 },
  banner: { ...HEADING, alignment: 'center' },
  party: { ...HEADING, alignment: 'left' },
  centered: { alignment: 'center', keepsLines: true },
  right: { alignment: 'right', keepsLines: true },
  lines: { alignment: 'left', keepsLines: true },
  signature: { ...SIGNATURE, indentRatio: 0.45 },
  execution: SIGNATURE,
} satisfies Record<string, BlockStyle>;

export type BlockStyleName = keyof typeof blockStyles;
export const BLOCK_STYLES: Record<BlockStyleName, BlockStyle> = blockStyles;

export const FONT_NAME = 'Times New Roman';
export const PAGE_MARGIN_POINTS = 72;
export const SPACE_AFTER_POINTS = 8;
export const LIST_INDENT_POINTS = 32;
