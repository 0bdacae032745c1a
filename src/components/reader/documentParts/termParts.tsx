import { Notice } from '@/components/ui/Notice';
import { buildEditorialCitation } from '@/lib/reader/citation';

import { DocumentTitle } from '../DocumentTitle';
import { VerifyFooter } from '../VerifyFooter';
import type { DocumentParts } from './types';

function TermNotice() {
  return <Notice tone="neutral" message="A model-written definition, not an authority." />;
}

function TermEnd() {
  return (
    <VerifyFooter message="A statute may define this term differently for its own purposes." />
  );
}

export const TERM_PARTS: DocumentParts = {
  TitleBlock: DocumentTitle,
  DocumentNotice: TermNotice,
  DocumentEnd: TermEnd,
  buildCitation: async (_library, target) =>
    buildEditorialCitation(target, {
      reference: `Coram law dictionary, ${target.document.title}`,
      passageLabel: 'Model-written definition, not an authority:',
    }),
};
