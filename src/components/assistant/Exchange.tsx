import { type LayoutChangeEvent, View } from 'react-native';

import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Typography } from '@/components/ui/Typography';
import { useAnswerQuery } from '@/hooks/assistant/useAssistantQueries';
import { createThemedStyles, radius, spacing } from '@/theme';

import { AnswerView } from './AnswerView';
import { NoAnswer } from './NoAnswer';

type Props = {
  question: string;
  minimumHeight?: number;
  onLayout?: (event: LayoutChangeEvent) => void;
};

/** One question and its answer. */
export function Exchange({ question, minimumHeight, onLayout }: Props) {
  const styles = useStyles();
  const answerQuery = useAnswerQuery(question);
  return (
    <View onLayout={onLayout} style={[styles.exchange, { minHeight: minimumHeight }]}>
      <View style={styles.bubble}>
        <Typography selectable variant="bodyMedium" color="onPrimary">
          {question}
        </Typography>
      </View>
      <View aria-live="polite" style={styles.exchange}>
        <QueryView query={answerQuery} skeleton={<ListSkeleton rowCount={2} hasMargins={false} />}>
          {({ passages, notices }) => (
            <>
              {notices.map((notice) => (
                <Notice key={notice} message={notice} />
              ))}
              {passages.length > 0 ? (
                <AnswerView passages={passages} />
              ) : (
                <NoAnswer question={question} />
              )}
            </>
          )}
        </QueryView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  exchange: { gap: spacing.md },
  bubble: {
    maxWidth: '85%',
    alignSelf: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.lg,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
}));
