import { NextTopicRow, TopicTestButton } from '@/components/study/TopicActions';
import { Notice } from '@/components/ui/Notice';
import { buildEditorialCitation } from '@/lib/reader/citation';

import { DocumentTitle } from '../DocumentTitle';
import { VerifyFooter } from '../VerifyFooter';
import type { DocumentPartProps, DocumentParts } from './types';

function NoteNotice() {
  return <Notice isPinned tone="neutral" message="A model-written study note, not an authority." />;
}

function NoteTitle({ document }: DocumentPartProps) {
  return (
    <>
      <DocumentTitle document={document} />
      <TopicTestButton noteId={document.id} variant="secondary" />
    </>
  );
}

function NoteEnd({ document }: DocumentPartProps) {
  return (
    <>
      <TopicTestButton noteId={document.id} />
      <NextTopicRow noteId={document.id} />
      <VerifyFooter message="Read the provisions and cases that this note relies on." />
    </>
  );
}

export const NOTE_PARTS: DocumentParts = {
  TitleBlock: NoteTitle,
  DocumentNotice: NoteNotice,
  DocumentEnd: NoteEnd,
  buildCitation: async (_library, target) =>
    buildEditorialCitation(target, {
      reference: `Coram study note, ${target.document.title}`,
      passageLabel: 'Model-written study note, not an authority:',
    }),
};
