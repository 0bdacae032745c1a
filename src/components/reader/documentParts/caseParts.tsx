import { Notice } from '@/components/ui/Notice';
import { buildEditorialCitation } from '@/lib/reader/citation';

import { DocumentTitle } from '../DocumentTitle';
import { VerifyFooter } from '../VerifyFooter';
import type { DocumentParts } from './types';

function CaseNotice() {
  return <Notice tone="neutral" message="A model-written summary, not the court’s words." />;
}

function CaseEnd() {
  return <VerifyFooter message="Read the judgment in a law report before you cite this case." />;
}

export const CASE_PARTS: DocumentParts = {
  TitleBlock: DocumentTitle,
  DocumentNotice: CaseNotice,
  DocumentEnd: CaseEnd,
  buildCitation: async (_library, target) =>
    buildEditorialCitation(target, {
      reference: [target.document.title, target.document.subtitle].filter(Boolean).join(', '),
      passageLabel: 'Model-written summary, not the words of the court:',
    }),
};
