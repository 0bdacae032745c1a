import type { LibraryDocument } from '@contracts/library';
import { router } from 'expo-router';

import { Notice } from '@/components/ui/Notice';
import { useCaseQuery } from '@/hooks/cases/useCaseQueries';
import type { CaseRecord } from '@/lib/cases/caseRecords';
import { describeTreatment, getTreatmentTone } from '@/lib/cases/labels';
import { buildReaderHref } from '@/lib/library/readerLocation';

export function LaterHistoryNotice({
  record: { laterTreatment, laterCaseId },
}: {
  record: CaseRecord;
}) {
  if (laterTreatment === null) return null;
  return (
    <Notice
      isPinned
      tone={getTreatmentTone(laterTreatment)}
      icon="alert-circle-outline"
      message={describeTreatment(laterTreatment)}
      action={
        laterCaseId === null
          ? undefined
          : {
              label: 'Later case',
              onPress: () => router.push(buildReaderHref({ documentId: laterCaseId })),
            }
      }
    />
  );
}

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
