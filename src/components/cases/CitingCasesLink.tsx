import { router } from 'expo-router';

import type { SectionPartProps } from '@/components/reader/documentParts/types';
import { ListRow } from '@/components/ui/ListRow';
import { useCitingCaseCountQuery } from '@/hooks/cases/useCaseQueries';
import { buildCitationsHref } from '@/lib/cases/caseRoutes';
import { formatCount } from '@/lib/format/numbers';

export function CitingCasesLink({ document, section }: SectionPartProps) {
  const caseCount = useCitingCaseCountQuery(section.id).data;
  if (!caseCount) return null;
  return (
    <ListRow
      isFirst
      isLast
      hasChevron
      icon="briefcase-outline"
      title={`Cases that cite this ${document.type === 'rule' ? 'rule' : 'section'}`}
      subtitle={`${formatCount(caseCount, 'case')} in this library`}
      onPress={() =>
        router.push(buildCitationsHref({ relation: 'citesSection', subjectId: section.id }))
      }
    />
  );
}
