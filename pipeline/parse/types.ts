import type { Copy } from '@contracts/catalogue';
import type { InstrumentKind } from '@contracts/library';

import type { NewSection } from '../build/buildContext';

export type CopyLayout = Copy['layout'];

export type InstrumentSource = {
  instrumentId: string;
  kind: InstrumentKind;
  layout: CopyLayout;
  text: string;
};

export type ParsedInstrument = {
  sections: NewSection[];
  /** False when no numbered provision was found and the text is held as passages. */
  isSplit: boolean;
  /**
   * Arrangement entries that reached no provision with text: "12", "Order 3 Rule 2". For a copy
   * with no arrangement, the numbers that its sequence skips.
   */
  missingNumbers: string[];
  /** The copy's own arrangement, numbered like the sections. Empty when it prints none. */
  arrangement: { number: string; heading: string }[];
  /** The copy without markup, editors' notes, cover page or arrangement. */
  operativeText: string;
};

/** A non-blank line without markup. `headingLevel` is its Markdown level, or 0. */
export type SourceLine = { text: string; headingLevel: number };

export type ArrangementEntry = { order: number | null; number: string; heading: string };

/** A line that starts a provision. `text` is what follows the number. */
export type ProvisionStart = { lineIndex: number; number: string; text: string };

export type Provision = {
  number: string;
  /** The print calls it an Article, as practice directions do. */
  isArticle: boolean;
  heading: string;
  divisions: string[];
  lines: SourceLine[];
};

/** A section whose body is not yet formatted and whose slug is not yet unique. */
export type SectionDraft = Omit<NewSection, 'id' | 'body'> & { slug: string; lines: SourceLine[] };
