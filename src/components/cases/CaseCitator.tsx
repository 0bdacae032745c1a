import type { LibraryDocument } from '@contracts/library';
import { router } from 'expo-router';
import { View } from 'react-native';

import { VerifyFooter } from '@/components/reader/VerifyFooter';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { getRowEdges } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { useLinkedCasesQuery } from '@/hooks/cases/useCaseQueries';
import { buildCitationsHref } from '@/lib/cases/caseRoutes';
import type { CitationRequest } from '@/lib/cases/citator';
import { RELATION_LABELS } from '@/lib/cases/labels';

import { LinkedCaseRow } from './LinkedCaseRow';
import { ListCaption } from './ListCaption';

const PREVIEW_COUNT = 4;

function CitationGroup(request: CitationRequest) {
  const title = RELATION_LABELS[request.relation];
  return (
    <QueryView query={useLinkedCasesQuery(request)} skeleton={<GroupTitle title={title} />}>
      {(linkedCases) => {
        const previewCases = linkedCases.slice(0, PREVIEW_COUNT);
        const label = `See all ${linkedCases.length}`;
        const action = {
          label,
          accessibilityLabel: `${label}: ${title}`,
          onPress: () => router.push(buildCitationsHref(request)),
        };
        return (
          <View>
            <GroupTitle
              title={title}
              action={linkedCases.length > PREVIEW_COUNT ? action : undefined}
            />
            {linkedCases.length === 0 && (
              <ListCaption text="None found among the cases in this library." />
            )}
            {previewCases.map((linkedCase, index) => (
              <LinkedCaseRow
                key={linkedCase.id}
                linkedCase={linkedCase}
                {...getRowEdges(index, previewCases.length)}
              />
            ))}
          </View>
        );
      }}
    </QueryView>
  );
}

type Props = { document: LibraryDocument };

export function CaseCitator({ document }: Props) {
  return (
    <>
      <CitationGroup relation="cites" subjectId={document.id} />
      <CitationGroup relation="citedBy" subjectId={document.id} />
      <VerifyFooter message="Read the judgment in a law report before you cite this case. It may have been reversed or overruled by a decision that we do not hold." />
    </>
  );
}
