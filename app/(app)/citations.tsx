import { useLocalSearchParams } from 'expo-router';

import { LinkedCaseList } from '@/components/cases/LinkedCaseList';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useLinkedCasesQuery, useSubjectNameQuery } from '@/hooks/cases/useCaseQueries';
import { parseCitationParameters } from '@/lib/cases/caseRoutes';
import { RELATION_LABELS } from '@/lib/cases/labels';

export default function CitationsRoute() {
  const request = parseCitationParameters(useLocalSearchParams());
  const query = useLinkedCasesQuery(request);
  const subjectName = useSubjectNameQuery(request.subjectId).data;
  return (
    <ScreenFrame>
      <StackHeader title={RELATION_LABELS[request.relation]} subtitle={subjectName} />
      <QueryView query={query}>
        {(linkedCases) => <LinkedCaseList linkedCases={linkedCases} />}
      </QueryView>
    </ScreenFrame>
  );
}
