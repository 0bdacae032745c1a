import { DefinitionOrigin } from '@/components/dictionary/DefinitionOrigin';
import { Notice } from '@/components/ui/Notice';
import { buildTermCitation } from '@/lib/dictionary/termCitation';

import { DocumentTitle } from '../DocumentTitle';
import { VerifyFooter } from '../VerifyFooter';
import type { DocumentParts } from './types';

function TermNotice() {
  return (
    <Notice isPinned tone="neutral" message="A term’s meaning depends on the governing statute." />
  );
}

function TermEnd() {
  return (
    <VerifyFooter message="Read the statute that governs your matter: it may define this term differently." />
  );
}

export const TERM_PARTS: DocumentParts = {
  TitleBlock: DocumentTitle,
  DocumentNotice: TermNotice,
  SectionFooter: DefinitionOrigin,
  DocumentEnd: TermEnd,
  buildCitation: buildTermCitation,
};
