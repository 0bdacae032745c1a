import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import type { Passage } from '@/lib/assistant/answerQuestion';
import { describePassage, getPassageLocation } from '@/lib/assistant/describePassage';
import { groupDuplicates } from '@/lib/assistant/groupDuplicates';
import { formatCount } from '@/lib/format/numbers';
import { buildReaderHref } from '@/lib/library/readerLocation';
import { createThemedStyles, spacing } from '@/theme';

import { CitationNumber } from './CitationNumber';
import { PassageBadges } from './PassageBadges';
import { Quotation } from './Quotation';

/** A passage that scores less than this share of the best one is quoted only on request. */
const LEADING_SCORE_RATIO = 0.93;
const MAXIMUM_LEADING_COUNT = 2;

type Props = { passages: Passage[] };

export function AnswerView({ passages }: Props) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const groups = groupDuplicates(passages);
  const leadingScore = (passages[0]?.score ?? 0) * LEADING_SCORE_RATIO;
  const visibleGroups = groups.filter(
    ([{ score }], index) => isExpanded || (score >= leadingScore && index < MAXIMUM_LEADING_COUNT),
  );
  const hiddenCount = groups.length - visibleGroups.length;

  return (
    <View style={styles.answer}>
      <Card style={styles.card}>
        {visibleGroups.map((group, index) => (
          <View key={group[0].number} style={index > 0 && styles.laterQuotation}>
            <Quotation passages={group} />
          </View>
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="text"
            icon="chevron-down"
            label={`Show ${formatCount(hiddenCount, 'related passage')}`}
            onPress={() => setIsExpanded(true)}
            style={styles.expandButton}
          />
        )}
        <Typography variant="caption" color="textSecondary">
          This is not legal advice. Check the official source.
        </Typography>
      </Card>
      <GroupTitle title="Sources" />
      <View>
        {passages.map((passage, index) => {
          const { title, source } = describePassage(passage);
          return (
            <ListRow
              key={passage.number}
              {...getRowEdges(index, passages.length)}
              hasChevron
              leading={<CitationNumber number={passage.number} />}
              title={title}
              subtitle={source}
              badge={<PassageBadges passage={passage} />}
              onPress={() => router.push(buildReaderHref(getPassageLocation(passage)))}
            />
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  answer: { gap: spacing.xs },
  card: { paddingTop: spacing.xs },
  laterQuotation: {
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  expandButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
}));
