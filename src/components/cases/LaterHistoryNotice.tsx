import { router } from 'expo-router';

import { Notice } from '@/components/ui/Notice';
import type { CaseRecord } from '@/lib/cases/caseRecords';
import { describeTreatment, getTreatmentTone } from '@/lib/cases/labels';
import { buildReaderHref } from '@/lib/library/readerLocation';

type Props = { record: CaseRecord };

export function LaterHistoryNotice({ record: { laterTreatment, laterCaseId } }: Props) {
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
