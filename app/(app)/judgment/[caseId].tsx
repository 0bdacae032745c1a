import { router, useLocalSearchParams } from 'expo-router';

import { JudgmentReader } from '@/components/cases/JudgmentReader';
import { ReaderSkeleton } from '@/components/reader/ReaderSkeleton';
import { UnavailableItem } from '@/components/saved/UnavailableItem';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useJudgmentQuery } from '@/hooks/cases/useCaseQueries';
import { parsePassageParameters } from '@/lib/cases/caseRoutes';
import { describeMissingJudgment } from '@/lib/cases/labels';
import { buildReaderHref } from '@/lib/library/readerLocation';

export default function JudgmentRoute() {
  const parameters = useLocalSearchParams<{ caseId: string }>();
  const query = useJudgmentQuery(parameters.caseId);
  const { record, paragraphs } = query.data ?? {};

  if (record && paragraphs) {
    return (
      <JudgmentReader
        record={record}
        paragraphs={paragraphs}
        passage={parsePassageParameters(parameters)}
      />
    );
  }
  return (
    <ScreenFrame>
      <StackHeader title={record?.title ?? 'Judgment'} />
      <QueryView query={query} skeleton={<ReaderSkeleton />}>
        {() =>
          record ? (
            <EmptyState
              icon="document-text-outline"
              title="Judgment not included"
              message={describeMissingJudgment(record.judgmentAvailability)}
              action={{
                label: 'Read the summary',
                onPress: () => router.replace(buildReaderHref({ documentId: record.id })),
              }}
            />
          ) : (
            <UnavailableItem />
          )
        }
      </QueryView>
    </ScreenFrame>
  );
}
