import { CaseCitator } from '@/components/cases/CaseCitator';
import { CaseNotice } from '@/components/cases/CaseNotice';
import { CaseTitle } from '@/components/cases/CaseTitle';
import { PrincipleActions, PrincipleIntro } from '@/components/cases/PrincipleParts';
import { buildCaseCitation } from '@/lib/cases/caseCitation';

import type { DocumentParts } from './types';

export const CASE_PARTS: DocumentParts = {
  TitleBlock: CaseTitle,
  DocumentNotice: CaseNotice,
  SectionIntro: PrincipleIntro,
  SectionFooter: PrincipleActions,
  DocumentEnd: CaseCitator,
  buildCitation: buildCaseCitation,
};
