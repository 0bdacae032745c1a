import { useState } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { MAXIMUM_QUESTION_LENGTH } from '@/lib/assistant/answerQuestion';
import { createThemedStyles, radius, sizes, spacing, textVariants, useColors } from '@/theme';

type Props = { onAsk: (question: string) => void };

export function QuestionInput({ onAsk }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const question = text.trim();
  const isTooLong = question.length > MAXIMUM_QUESTION_LENGTH;
  const canAsk = question !== '' && !isTooLong;

  function submitQuestion() {
    if (!canAsk) return;
    Keyboard.dismiss();
    setText('');
    onAsk(question);
  }

  return (
    <View style={styles.bar}>
      {isTooLong && (
        <Typography variant="caption" color="error" role="alert">
          Shorten your question to {MAXIMUM_QUESTION_LENGTH} characters. It has {question.length}.
        </Typography>
      )}
      <View style={styles.row}>
        <TextInput
          aria-label="Ask a question"
          placeholder="Ask a question"
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          returnKeyType="send"
          maxFontSizeMultiplier={2}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitQuestion}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isFocused && styles.focusedInput]}
        />
        <Touchable
          aria-label="Send"
          disabled={!canAsk}
          onPress={submitQuestion}
          style={styles.send}
        >
          <Icon name="arrow-up" color="onPrimary" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  focusedInput: { borderColor: colors.primary },
  send: {
    width: sizes.input,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.primary,
  },
}));
