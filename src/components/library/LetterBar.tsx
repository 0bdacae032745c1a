import { useRef, useState } from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
  View,
} from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/context/ServicesContext';
import { sizes, spacing } from '@/theme';

const MAXIMUM_LETTER_HEIGHT = 22;
const MINIMUM_LETTER_HEIGHT = 11;

/** The part of the bar that a list leaves clear. The rest of its touch area overlaps the list. */
export const LETTER_BAR_VISIBLE_WIDTH = 30;

type Props = { letters: string[]; selectedLetter: string; onSelect: (letter: string) => void };

/** One control: tap or drag along it, or adjust it with a screen reader. */
export function LetterBar({ letters, selectedLetter, onSelect }: Props) {
  const { device } = useServices();
  const [availableHeight, setAvailableHeight] = useState<number | null>(null);
  const barTopRef = useRef(0);
  const touchedLetterRef = useRef<string | null>(null);
  const letterHeight = Math.min(
    MAXIMUM_LETTER_HEIGHT,
    (availableHeight ?? Infinity) / letters.length,
  );
  const selectedIndex = letters.indexOf(selectedLetter);
  // A short screen labels every second letter. Dragging still reaches them all.
  const labelInterval = Math.ceil(MINIMUM_LETTER_HEIGHT / Math.max(1, letterHeight));

  function handleTouchMove({ nativeEvent }: GestureResponderEvent) {
    const index = Math.floor((nativeEvent.pageY - barTopRef.current) / letterHeight);
    const letter = letters[Math.min(letters.length - 1, Math.max(0, index))];
    if (letter === undefined || letter === touchedLetterRef.current) return;
    touchedLetterRef.current = letter;
    device.playHaptic('selection');
    onSelect(letter);
  }

  function handleTouchStart(event: GestureResponderEvent) {
    // On Android `locationY` changes origin once the touch leaves the bar, so a drag uses `pageY`.
    barTopRef.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    touchedLetterRef.current = null;
    handleTouchMove(event);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const letter = letters[selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (letter !== undefined) onSelect(letter);
  }

  return (
    <View
      pointerEvents="box-none"
      style={styles.column}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <View
        accessible
        role="slider"
        aria-label="Jump to letter"
        aria-valuemin={0}
        aria-valuemax={letters.length - 1}
        aria-valuenow={Math.max(0, selectedIndex)}
        aria-valuetext={selectedLetter}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        pointerEvents="box-only"
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
      >
        {letters.map((letter, index) => (
          <View key={letter} style={[styles.letter, { height: letterHeight }]}>
            <Typography
              variant="small"
              allowFontScaling={false}
              selectable={false}
              color={letter === selectedLetter ? 'primary' : 'textSecondary'}
            >
              {index % labelInterval === 0 ? letter : '·'}
            </Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    bottom: spacing.sm,
    width: sizes.touchTarget,
    justifyContent: 'center',
  },
  letter: {
    width: LETTER_BAR_VISIBLE_WIDTH,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
