import { View } from 'react-native';

import { StandingBadges } from '@/components/cases/StandingBadges';
import { ProvisionWarnings } from '@/components/reader/ProvisionWarnings';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { getRowEdges, ListRow, type RowEdges } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import type { ReaderLocation } from '@/lib/library/readerLocation';
import type { ReferenceAnswer, ReferenceTarget } from '@/lib/references/referenceAnswer';
import { extractPinpointText, formatSectionTitle } from '@/lib/search/describeResult';

import { GapNotice } from './GapNotice';
import { SourceLine } from './SourceLine';

type OpenHandler = { onOpen: (location: ReaderLocation) => void };

const SINGLE_TARGET_LINE_COUNT = 14;
const LISTED_TARGET_LINE_COUNT = 2;

type TargetProps = RowEdges & OpenHandler & { target: ReferenceTarget; isCandidate: boolean };

function TargetRow({ target, isCandidate, onOpen, ...edges }: TargetProps) {
  const { fontScale } = useSettings().settings;
  const { document, section, pinpoint, highlight } = target;
  const names = section
    ? [formatSectionTitle(section, pinpoint ?? ''), document.shortTitle]
    : [document.title, document.subtitle];
  // Candidates share their number and differ in their instrument, so the instrument leads.
  const [title, source = ''] = isCandidate && section ? [...names].reverse() : names;
  const isOnlyTarget = edges.isFirst && edges.isLast;
  return (
    <ListRow
      {...edges}
      title={title}
      onPress={() =>
        onOpen({
          documentId: document.id,
          sectionId: section?.id,
          pinpoint,
          highlight,
          isExactPhrase: highlight !== undefined,
        })
      }
    >
      <SourceLine source={source} status={document.status} />
      {document.type === 'case' && <StandingBadges caseId={document.id} />}
      {section && !isCandidate && <ProvisionWarnings section={section} />}
      {section && (
        <Typography
          variant="excerpt"
          scale={fontScale}
          numberOfLines={isOnlyTarget ? SINGLE_TARGET_LINE_COUNT : LISTED_TARGET_LINE_COUNT}
        >
          {extractPinpointText(section.body, pinpoint)}
        </Typography>
      )}
    </ListRow>
  );
}

type Props = OpenHandler & { answer: ReferenceAnswer };

export function ReferenceAnswerView({ answer: { targets, gaps, isAmbiguous }, onOpen }: Props) {
  return (
    <View>
      {gaps.map((gap, index) => (
        <GapNotice key={index} gap={gap} hasTargets={targets.length > 0} onOpen={onOpen} />
      ))}
      {targets.length > 0 && <GroupTitle title={isAmbiguous ? 'Which do you mean?' : 'Go to'} />}
      {targets.map((target, index) => (
        <TargetRow
          key={index}
          {...getRowEdges(index, targets.length)}
          target={target}
          isCandidate={isAmbiguous}
          onOpen={onOpen}
        />
      ))}
    </View>
  );
}
