import type { LibraryDocument } from '@contracts/library';

import { Notice } from '@/components/ui/Notice';
import { useCaseQuery } from '@/hooks/cases/useCaseQueries';

import { LaterHistoryNotice } from './LaterHistoryNotice';

type Props = { document: LibraryDocument };

export function CaseNotice({ document }: Props) {
  const record = useCaseQuery(document.id).data;
  return (
    <>
      {record && <LaterHistoryNotice record={record} />}
      <Notice isPinned tone="neutral" message="A model-written summary, not the court’s words." />
    </>
  );
}
