import type { InstrumentKind } from '@contracts/library';

import type { NewSection } from '../build/buildContext';

export type CopyLayout =
  'normalized' | 'web_markdown' | 'unit_markers' | 'anchored_markdown' | 'plain_text';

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
  /** Arrangement entries that reached no provision: "12", "Order 3 Rule 2". */
  missingNumbers: string[];
};
