import { useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Pill } from './Pill';
import { PillRow } from './PillRow';

export type Option<Value> = { value: Value; label: string; description?: string };

type Props<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** One row that scrolls from edge to edge of the screen. Otherwise the pills wrap. */
  isScrollable?: boolean;
};

const SELECTED_PILL_OFFSET = 80;

export function PillGroup<Value>({ label, options, value, onChange, isScrollable }: Props<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByLabel, setOffsetsByLabel] = useState<Record<string, number>>({});
  const selectedOffset =
    offsetsByLabel[options.find((option) => option.value === value)?.label ?? ''];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_PILL_OFFSET),
      animated: false,
    });
  }, [selectedOffset]);

  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={isScrollable ? styles.row : styles.wrappingRow}
    >
      {options.map((option) => (
        <View
          key={option.label}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetsByLabel((offsets) => ({ ...offsets, [option.label]: layout.x }))
          }
        >
          <Pill
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </View>
  );

  return isScrollable ? <PillRow ref={scrollViewRef}>{group}</PillRow> : group;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
