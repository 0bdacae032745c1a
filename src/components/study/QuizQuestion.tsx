import { SUBJECTS } from '@contracts/questions';
import { type ReactNode, useRef, useState } from 'react';
import { AccessibilityInfo, type ScrollView, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useServices } from '@/context/ServicesContext';
import { isAnswered, type QuizItem } from '@/lib/study/attempt';
import { spacing } from '@/theme';

import { AnswerOptions } from './AnswerOptions';
import { Explanation } from './Explanation';
import { getOptionLetter } from './optionLetters';
import { QuestionStem } from './QuestionStem';

type Props = {
  item: QuizItem;
  hasFeedback: boolean;
  onSelect: (optionIndex: number) => void;
  /** Shown above the stem. */
  children?: ReactNode;
};

export function QuizQuestion({ item, hasFeedback, onSelect, children }: Props) {
  const { device } = useServices();
  const scrollViewRef = useRef<ScrollView>(null);
  const [wasAnsweredOnMount] = useState(isAnswered(item));
  const [optionsOffset, setOptionsOffset] = useState(0);
  const { question, selectedIndex } = item;
  const isRevealed = hasFeedback && isAnswered(item);

  function selectOption(optionIndex: number) {
    onSelect(optionIndex);
    if (!hasFeedback) return device.playHaptic('selection');
    const isCorrectOption = optionIndex === question.correctIndex;
    device.playHaptic(isCorrectOption ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(
      isCorrectOption
        ? 'Correct'
        : `Wrong. The answer is ${getOptionLetter(question.correctIndex)}`,
    );
  }

  /** A long stem would otherwise leave the explanation below the visible area. */
  function scrollToExplanation() {
    if (isRevealed && !wasAnsweredOnMount) {
      scrollViewRef.current?.scrollTo({ y: optionsOffset - spacing.sm });
    }
  }

  return (
    <ScrollContent ref={scrollViewRef} onContentSizeChange={scrollToExplanation}>
      <View style={styles.badges}>
        <Badge label={SUBJECTS[question.subject].title} />
        {item.isFlagged && <Badge label="Flagged" tone="warning" />}
      </View>
      {children}
      <QuestionStem stem={question.stem} />
      <View onLayout={({ nativeEvent }) => setOptionsOffset(nativeEvent.layout.y)}>
        <AnswerOptions
          options={question.options}
          selectedIndex={selectedIndex}
          correctIndex={isRevealed ? question.correctIndex : null}
          onSelect={isRevealed ? undefined : selectOption}
        />
      </View>
      {isRevealed && <Explanation question={question} />}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
