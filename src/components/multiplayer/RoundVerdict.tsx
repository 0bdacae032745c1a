import type { RoundResult } from '@contracts/rooms';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { getOptionLetter } from '@/components/study/optionLetters';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/context/ServicesContext';
import { radius, spacing, TONE_COLORS, useColors } from '@/theme';

const VERDICTS = {
  correct: { title: 'Correct', icon: 'checkmark-circle', tone: 'success' },
  wrong: { title: 'Wrong', icon: 'close-circle', tone: 'error' },
  unanswered: { title: 'No answer', icon: 'time', tone: 'warning' },
  late: { title: 'Your answer didn’t arrive in time', icon: 'cloud-offline', tone: 'warning' },
} as const;

function getVerdict({ choice, question }: RoundResult, localChoice: number | null) {
  if (choice === null) return localChoice === null ? VERDICTS.unanswered : VERDICTS.late;
  return choice === question.correctIndex ? VERDICTS.correct : VERDICTS.wrong;
}

type Props = { result: RoundResult; localChoice: number | null };

export function RoundVerdict({ result, localChoice }: Props) {
  const colors = useColors();
  const { device } = useServices();
  const { title, icon, tone } = getVerdict(result, localChoice);
  const { foreground, background } = TONE_COLORS[tone];
  const { options, correctIndex } = result.question;

  useEffect(() => {
    device.playHaptic(tone === 'success' ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(title);
  }, [device, title, tone]);

  return (
    <View style={[styles.card, { backgroundColor: colors[background] }]}>
      <View style={styles.heading}>
        <Icon name={icon} size={32} color={foreground} />
        <Typography variant="title" scale={1.15} color={foreground} style={styles.title}>
          {title}
        </Typography>
        {result.points > 0 && (
          <Typography variant="title" scale={1.4} color={foreground} maxFontSizeMultiplier={1.3}>
            +{result.points.toLocaleString('en-GB')}
          </Typography>
        )}
      </View>
      <Typography>
        <Typography variant="bodyStrong">
          The answer is {getOptionLetter(correctIndex)}.{' '}
        </Typography>
        {options[correctIndex]}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.xl },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
