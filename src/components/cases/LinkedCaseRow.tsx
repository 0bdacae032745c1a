import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import type { RowEdges } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { buildJudgmentHref } from '@/lib/cases/caseRoutes';
import type { LinkedCase } from '@/lib/cases/citator';

import { CaseListRow } from './CaseListRow';

type Props = RowEdges & { linkedCase: LinkedCase; hasExcerpt?: boolean };

/** Opens the case. Its trailing button opens the citing passage. */
export function LinkedCaseRow({ linkedCase, hasExcerpt = false, ...edges }: Props) {
  const { fontScale } = useSettings().settings;
  const { title, citingCaseId, lineNumber, excerpt } = linkedCase;
  const passageHref = buildJudgmentHref(citingCaseId, {
    firstLine: lineNumber,
    lastLine: lineNumber,
  });
  return (
    <CaseListRow
      {...edges}
      listedCase={linkedCase}
      trailing={
        excerpt !== null && (
          <IconButton
            icon="document-text-outline"
            color="primary"
            label={`Read the citing passage: ${title}`}
            onPress={() => router.push(passageHref)}
          />
        )
      }
    >
      {hasExcerpt && excerpt !== null && (
        <Typography variant="excerpt" scale={fontScale}>
          {excerpt}
        </Typography>
      )}
    </CaseListRow>
  );
}
