import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { getOptionLetter } from './optionLetters';

const MARKS = {
  correct: { icon: 'checkmark-circle', color: 'success', label: 'Correct answer' },
  wrong: { icon: 'close-circle', color: 'error', label: 'Your answer, wrong' },
} as const;

type Props = {
  options: string[];
  selectedIndex: number | null;
  /** Null until the answer is revealed. */
  correctIndex: number | null;
  /** Omit it to lock the options. */
  onSelect?: (optionIndex: number) => void;
};

export function AnswerOptions({ options, selectedIndex, correctIndex, onSelect }: Props) {
  const styles = useStyles();
  const { fontScale } = useSettings().settings;

  function getAppearance(optionIndex: number) {
    if (optionIndex === correctIndex) return 'correct';
    if (optionIndex !== selectedIndex) return 'idle';
    return correctIndex === null ? 'selected' : 'wrong';
  }

  return (
    <View role="radiogroup" aria-label="Answers" style={styles.options}>
      {options.map((option, optionIndex) => {
        const letter = getOptionLetter(optionIndex);
        const appearance = getAppearance(optionIndex);
        const mark = appearance === 'correct' || appearance === 'wrong' ? MARKS[appearance] : null;
        const isFilled = appearance === 'selected';
        return (
          <Pressable
            key={letter}
            role="radio"
            aria-label={[letter, option, mark?.label].filter(Boolean).join('. ')}
            aria-checked={optionIndex === selectedIndex}
            disabled={!onSelect}
            onPress={() => onSelect?.(optionIndex)}
            style={({ pressed }) => [styles.option, styles[appearance], pressed && styles.pressed]}
          >
            <View style={[styles.letter, isFilled && styles.filledLetter]}>
              <Typography
                variant="captionStrong"
                color={isFilled ? 'onPrimary' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {letter}
              </Typography>
            </View>
            <Typography scale={fontScale} style={styles.text}>
              {option}
            </Typography>
            {mark && <Icon name={mark.icon} color={mark.color} />}
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { gap: spacing.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    padding: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.md,
  },
  idle: { borderColor: colors.border, backgroundColor: colors.surface },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  correct: { borderColor: colors.success, backgroundColor: colors.successContainer },
  wrong: { borderColor: colors.error, backgroundColor: colors.errorContainer },
  pressed: { opacity: 0.6 },
  letter: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.background,
  },
  filledLetter: { backgroundColor: colors.primary },
  text: { flex: 1 },
}));
