import type { InstrumentKind } from '@contracts/library';

import type { CopyLayout } from '../parse/types';

type FidelityCopy = {
  path: string;
  layout: CopyLayout;
  text: string;
  /** The length of the source's arrangement, for a copy that prints none. */
  expectedProvisionCount?: number | null;
};

/** `copies[0]` is the copy in use. The others are compared with it. */
export type FidelityInstrument = {
  instrumentId: string;
  kind: InstrumentKind;
  copies: FidelityCopy[];
};

export type CopyDisagreement = {
  path: string;
  /** Provisions that the other copy has and the copy in use lacks. */
  absentNumbers: string[];
  /** Provisions whose wording differs materially between the two copies. */
  differingNumbers: string[];
};

export type InstrumentFindings = {
  instrumentId: string;
  path: string;
  isSplit: boolean;
  provisionCount: number;
  /** 0 when the instrument has no arrangement. */
  expectedCount: number;
  recalledCount: number;
  missingNumbers: string[];
  /** Provisions that carry the heading of a different arrangement entry. */
  misnumberedNumbers: string[];
  duplicatedNumbers: string[];
  emptyNumbers: string[];
  numbersWithoutHeading: string[];
  sourceWordCount: number;
  /** Source words that reached no section. */
  lostWordCount: number;
  disagreements: CopyDisagreement[];
};

export type FidelityReport = {
  /** Null when no instrument has an arrangement. */
  sectionRecall: number | null;
  expectedCount: number;
  recalledCount: number;
  instruments: InstrumentFindings[];
};
