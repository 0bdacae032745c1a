import type { LibraryDocument } from '@contracts/library';

import { Notice } from '@/components/ui/Notice';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';
import { useHistoryRecording } from '@/hooks/reader/useHistoryRecording';

import { DocumentTitle } from './DocumentTitle';
import { InlineNotes } from './InlineNotes';
import { InstrumentDetails } from './InstrumentDetails';
import { ReaderToolbar } from './ReaderToolbar';

type Props = { document: LibraryDocument };

/** An instrument that is in the catalogue, and whose text the library does not hold. */
export function TextlessDocument({ document }: Props) {
  useHistoryRecording(document, undefined);
  return (
    <ScreenFrame hasBottomBar>
      <StackHeader title={document.shortTitle} />
      <ScrollContent>
        <DocumentTitle document={document} />
        <Notice message="This library doesn’t hold the text. Look for it at the official source below." />
        <InlineNotes documentId={document.id} sectionId={null} />
        <InstrumentDetails document={document} />
      </ScrollContent>
      <ReaderToolbar document={document} currentRow={undefined} />
    </ScreenFrame>
  );
}
