import { useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet } from 'react-native';

import { ScrollContent } from '@/components/ui/ScrollContent';
import { spacing } from '@/theme';

import { Exchange } from './Exchange';
import { QuestionInput } from './QuestionInput';
import { SampleQuestions } from './SampleQuestions';

/** Older exchanges are dropped, because the list is not virtualised. */
const MAXIMUM_EXCHANGE_COUNT = 10;

/** Each question is answered alone. Nothing is stored, so leaving the screen clears it. */
export function Conversation() {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledExchangeId = useRef<number>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [exchanges, setExchanges] = useState<{ id: number; question: string }[]>([]);
  const latestId = exchanges.at(-1)?.id ?? 0;

  function addQuestion(question: string) {
    setExchanges([...exchanges, { id: latestId + 1, question }].slice(-MAXIMUM_EXCHANGE_COUNT));
  }

  function scrollToLatestExchange({ nativeEvent }: LayoutChangeEvent) {
    if (scrolledExchangeId.current === latestId) return;
    scrolledExchangeId.current = latestId;
    // The previous answer can be many screens long, and a touch would stop an animation inside it.
    scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - spacing.xs, animated: false });
  }

  return (
    <>
      <ScrollContent
        ref={scrollViewRef}
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        // The keyboard shrinks the viewport only while a question is typed.
        onLayout={({ nativeEvent }) =>
          setViewportHeight(Math.max(viewportHeight, nativeEvent.layout.height))
        }
      >
        {exchanges.length === 0 && <SampleQuestions onAsk={addQuestion} />}
        {exchanges.map(({ id, question }) =>
          id === latestId ? (
            // Filling the viewport lets the question reach the top before its answer arrives.
            <Exchange
              key={id}
              question={question}
              minimumHeight={Math.max(0, viewportHeight - spacing.xxl - spacing.xs)}
              onLayout={scrollToLatestExchange}
            />
          ) : (
            <Exchange key={id} question={question} />
          ),
        )}
      </ScrollContent>
      <QuestionInput onAsk={addQuestion} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xxxl },
});
