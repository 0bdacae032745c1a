import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/ui/BackButton';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { IconButton } from '@/components/ui/IconButton';
import { PillGroup } from '@/components/ui/PillGroup';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { VirtualList } from '@/components/ui/VirtualList';
import { useAttemptDeletion } from '@/hooks/study/useAttemptMutations';
import { type Attempt, isCorrect, type QuizItem } from '@/lib/study/attempt';
import { isSameQuestionSet } from '@/lib/study/questionSets';
import { spacing } from '@/theme';

import { formatAttemptSubtitle } from './formatAttemptSubtitle';
import { ResultSummary } from './ResultSummary';
import { ReviewedQuestion } from './ReviewedQuestion';

const FILTERS: Record<string, (item: QuizItem) => boolean> = {
  All: () => true,
  Wrong: (item) => !isCorrect(item),
  Flagged: (item) => item.isFlagged,
};

type Props = { attempt: Attempt };

export function QuizResult({ attempt }: Props) {
  const requestDeletion = useAttemptDeletion(navigateBack);
  const [filterName, setFilterName] = useState('All');
  const numberedItems = attempt.items.map((item, index) => ({ item, questionNumber: index + 1 }));
  const filterOptions = Object.entries(FILTERS)
    .map(([name, matchesFilter]) => {
      const rows = numberedItems
        .filter(({ item }) => matchesFilter(item))
        .map((row, index, matchingRows) => ({
          ...row,
          isSetRepeated: isSameQuestionSet(
            matchingRows[index - 1]?.item.question,
            row.item.question,
          ),
        }));
      return { value: name, label: `${name} (${rows.length})`, rows };
    })
    .filter(({ rows }) => rows.length > 0);

  return (
    <ScreenFrame>
      <StackHeader title="Result" subtitle={formatAttemptSubtitle(attempt)}>
        <IconButton
          icon="trash-outline"
          label="Delete attempt"
          size={22}
          onPress={() => requestDeletion(attempt.id)}
        />
      </StackHeader>
      <VirtualList
        data={filterOptions.find(({ value }) => value === filterName)?.rows}
        keyExtractor={({ questionNumber }) => String(questionNumber)}
        renderItem={({ item: row }) => <ReviewedQuestion {...row} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <ResultSummary attempt={attempt} />
            <GroupTitle title="Review" />
            <PillGroup
              label="Questions to review"
              options={filterOptions}
              value={filterName}
              onChange={setFilterName}
            />
          </View>
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
