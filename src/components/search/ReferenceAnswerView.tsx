import { View } from 'react-native';

import { StandingBadges } from '@/components/cases/StandingBadges';
import { StatusBadge } from '@/components/library/StatusBadge';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { Icon } from '@/components/ui/Icon';
import { getRowEdges, ListRow, type RowEdges } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import type { ReaderLocation } from '@/lib/library/readerLocation';
import { describeGap } from '@/lib/references/describeGap';
import type {
  ReferenceAnswer,
  ReferenceGap,
  ReferenceTarget,
} from '@/lib/references/resolveTypedReference';
import { extractPinpointText, formatSectionTitle } from '@/lib/search/describeResult';
import { createThemedStyles, radius, spacing } from '@/theme';

import { SourceLine } from './SourceLine';

type OpenHandler = { onOpen: (location: ReaderLocation) => void };

const SINGLE_TARGET_LINE_COUNT = 14;
const LISTED_TARGET_LINE_COUNT = 2;

type TargetProps = RowEdges & OpenHandler & { target: ReferenceTarget; isCandidate: boolean };

function TargetRow({ target, isCandidate, onOpen, ...edges }: TargetProps) {
  const { fontScale } = useSettings().settings;
  const { document, section, pinpoint } = target;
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
      onPress={() => onOpen({ documentId: document.id, sectionId: section?.id, pinpoint })}
    >
      <SourceLine source={source} status={document.status} />
      {document.type === 'case' && <StandingBadges caseId={document.id} />}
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

function GapNotice({ gap, onOpen }: OpenHandler & { gap: ReferenceGap }) {
  const styles = useStyles();
  const { title, message, documents } = describeGap(gap);
  return (
    <View style={styles.gap}>
      <View role="alert" style={styles.notice}>
        <Icon name="alert-circle-outline" size={20} color="warning" />
        <View style={styles.noticeTexts}>
          <Typography variant="bodyStrong" color="warning">
            {title}
          </Typography>
          <Typography variant="caption" color="warning">
            {message}
          </Typography>
        </View>
      </View>
      {documents.length > 0 && (
        <View>
          {documents.map((document, index) => (
            <ListRow
              key={document.id}
              {...getRowEdges(index, documents.length)}
              title={document.title}
              subtitle={document.subtitle}
              badge={<StatusBadge status={document.status} />}
              hasChevron
              onPress={() => onOpen({ documentId: document.id })}
            />
          ))}
        </View>
      )}
    </View>
  );
}

type Props = OpenHandler & { answer: ReferenceAnswer };

export function ReferenceAnswerView({ answer: { targets, gaps, isAmbiguous }, onOpen }: Props) {
  return (
    <View>
      {gaps.map((gap, index) => (
        <GapNotice key={index} gap={gap} onOpen={onOpen} />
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

const useStyles = createThemedStyles((colors) => ({
  gap: { gap: spacing.md, paddingTop: spacing.sm },
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.warningContainer,
  },
  noticeTexts: { flex: 1, gap: 2 },
}));
