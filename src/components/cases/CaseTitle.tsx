import type { LibraryDocument } from '@contracts/library';
import { router } from 'expo-router';

import { DocumentTitle } from '@/components/reader/DocumentTitle';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { useCaseQuery } from '@/hooks/cases/useCaseQueries';
import { buildJudgmentHref } from '@/lib/cases/caseRoutes';
import { describeMissingJudgment } from '@/lib/cases/labels';

import { CaseParticulars } from './CaseParticulars';

type Props = { document: LibraryDocument };

export function CaseTitle({ document }: Props) {
  return (
    <QueryView query={useCaseQuery(document.id)} skeleton={<DocumentTitle document={document} />}>
      {(record) =>
        record && (
          <>
            <CaseParticulars record={record} />
            {record.judgmentAvailability === 'held' ? (
              <Button
                variant="secondary"
                icon="document-text-outline"
                label="Read the full judgment"
                onPress={() => router.push(buildJudgmentHref(record.id))}
              />
            ) : (
              <Notice
                tone="neutral"
                message={describeMissingJudgment(record.judgmentAvailability)}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}
