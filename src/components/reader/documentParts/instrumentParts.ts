import { InBrief } from '@/components/assistant/InBrief';
import { CitingCasesLink } from '@/components/cases/CitingCasesLink';
import { buildInstrumentCitation } from '@/lib/reader/citation';

import { DocumentTitle } from '../DocumentTitle';
import { InstrumentNotice } from '../InstrumentNotice';
import { OfficialSource } from '../OfficialSource';
import type { DocumentParts } from './types';

export const INSTRUMENT_PARTS: DocumentParts = {
  TitleBlock: DocumentTitle,
  DocumentNotice: InstrumentNotice,
  SectionIntro: InBrief,
  SectionFooter: CitingCasesLink,
  DocumentEnd: OfficialSource,
  buildCitation: buildInstrumentCitation,
};
