import { Notice } from '@/components/ui/Notice';
import { buildEditorialCitation } from '@/lib/reader/citation';

import { DocumentTitle } from '../DocumentTitle';
import { VerifyFooter } from '../VerifyFooter';
import type { DocumentParts } from './types';

function NoteNotice() {
  return <Notice tone="neutral" message="A model-written study note, not an authority." />;
}

function NoteEnd() {
  return <VerifyFooter message="Read the provisions and cases that this note relies on." />;
}

export const NOTE_PARTS: DocumentParts = {
  TitleBlock: DocumentTitle,
  DocumentNotice: NoteNotice,
  DocumentEnd: NoteEnd,
  buildCitation: async (_library, target) =>
    buildEditorialCitation(target, {
      reference: `Coram study note, ${target.document.title}`,
      passageLabel: 'Model-written study note, not an authority:',
    }),
};
