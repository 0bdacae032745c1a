import type { QuestionSet } from '@contracts/questions';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { type IndexRange, splitPassageParagraph } from '@/lib/study/questionSets';
import { createThemedStyles, sizes, spacing } from '@/theme';

const KIND_LABELS = {
  scenario: { name: 'Scenario', textName: 'the facts' },
  gaps: { name: 'Fill the gaps', textName: 'the whole passage' },
};

/** The no-break space keeps a gap's number and its blank on one line. */
const BLANK = '\u00a0______';

type Props = {
  questionSet: QuestionSet;
  /** The attempt's questions that use the set. It is shown when there are several. */
  range?: IndexRange;
  /** Replaces the blank of the current gap. */
  gapAnswer?: string;
  /** A collapsed card keeps only the paragraph that holds the current gap, if there is one. */
  isCollapsed: boolean;
  /** Omit it to hide the control. */
  onToggle?: () => void;
};

export function QuestionSetCard({ questionSet, range, gapAnswer, isCollapsed, onToggle }: Props) {
  const styles = useStyles();
  const { fontScale } = useSettings().settings;
  const { kind, title, paragraphs, questionNumber } = questionSet;
  const { name, textName } = KIND_LABELS[kind];
  const visibleParagraphs = paragraphs
    .map(splitPassageParagraph)
    .filter(
      (segments) => !isCollapsed || segments.some(({ gapNumber }) => gapNumber === questionNumber),
    );

  function renderGap(gapNumber: number) {
    const isCurrent = gapNumber === questionNumber;
    return (
      <Typography
        key={gapNumber}
        variant="excerpt"
        scale={fontScale}
        color={isCurrent ? 'primary' : 'textSecondary'}
        style={isCurrent && styles.currentGap}
      >
        ({gapNumber}){isCurrent && gapAnswer ? `\u00a0${gapAnswer}` : BLANK}
      </Typography>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Typography variant="small" color="textSecondary" maxFontSizeMultiplier={1.1}>
            {name}
            {range &&
              range.lastIndex > range.firstIndex &&
              ` · Questions ${range.firstIndex + 1}–${range.lastIndex + 1}`}
          </Typography>
          <Typography variant="bodyStrong" role="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </Typography>
        </View>
        {onToggle && (
          <Touchable
            aria-label={`${isCollapsed ? 'Show' : 'Hide'} ${textName}`}
            aria-expanded={!isCollapsed}
            onPress={onToggle}
            style={styles.toggle}
          >
            <Typography variant="captionStrong" color="primary" maxFontSizeMultiplier={1.2}>
              {isCollapsed ? 'Show' : 'Hide'}
            </Typography>
            <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} size={16} color="primary" />
          </Touchable>
        )}
      </View>
      {visibleParagraphs.map((segments, index) => (
        <Typography key={index} variant="excerpt" scale={fontScale} style={styles.paragraph}>
          {segments.map(({ text, gapNumber }) =>
            gapNumber === null ? text : renderGap(gapNumber),
          )}
        </Typography>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: spacing.sm },
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  titles: { flex: 1 },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  paragraph: { paddingBottom: spacing.xs },
  currentGap: { backgroundColor: colors.primaryContainer },
}));
