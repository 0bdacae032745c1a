import { StandingBadges } from '@/components/cases/StandingBadges';
import { ListRow, type RowEdges } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import type { ReaderLocation } from '@/lib/library/readerLocation';
import { describeResult } from '@/lib/search/describeResult';
import { findMatchRanges } from '@/lib/search/matchRanges';
import type { SearchResult } from '@/lib/search/types';

import { HighlightedText } from './HighlightedText';
import { SourceLine } from './SourceLine';

type Props = RowEdges & {
  result: SearchResult;
  highlight: string;
  isExactPhrase: boolean;
  onOpen: (location: ReaderLocation) => void;
};

export function ResultRow({ result, highlight, isExactPhrase, onOpen, ...edges }: Props) {
  const { fontScale } = useSettings().settings;
  const { type, document, section, snippet, keyword } = result;
  const { title, source } = describeResult(result);
  const sourceLine = source !== '' && <SourceLine source={source} status={document.status} />;

  return (
    <ListRow
      {...edges}
      onPress={() =>
        onOpen({ documentId: document.id, sectionId: section?.id, highlight, isExactPhrase })
      }
    >
      {title !== '' && (
        <Typography variant="bodyStrong" numberOfLines={3}>
          <HighlightedText text={title} ranges={findMatchRanges(title, highlight, isExactPhrase)} />
        </Typography>
      )}
      {type !== 'principle' && sourceLine}
      {keyword && (
        <Typography variant="caption" color="textSecondary">
          Model-written keyword: <HighlightedText {...keyword} />
        </Typography>
      )}
      {section !== null && snippet.text !== '' && (
        <Typography variant="excerpt" scale={fontScale}>
          <HighlightedText {...snippet} isSerif />
        </Typography>
      )}
      {type === 'principle' && sourceLine}
      {(type === 'case' || type === 'principle') && (
        <StandingBadges caseId={document.id} sectionId={section?.id} />
      )}
    </ListRow>
  );
}
