import { router } from 'expo-router';

import { QueryView } from '@/components/ui/QueryView';
import { useSubjectsQuery } from '@/hooks/cases/useCaseQueries';

import { SubjectIcon } from './SubjectIcon';
import { TaxonomyList } from './TaxonomyList';

export function PrincipleBrowser() {
  return (
    <QueryView query={useSubjectsQuery()}>
      {(subjects) => (
        <TaxonomyList
          entries={subjects.filter(({ principleCount }) => principleCount > 0)}
          renderIcon={(subjectId) => <SubjectIcon subjectId={subjectId} />}
          onOpen={(subjectId) =>
            router.push({ pathname: '/principles/[subjectId]', params: { subjectId } })
          }
        />
      )}
    </QueryView>
  );
}
