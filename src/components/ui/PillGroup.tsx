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

/** How far from the screen's left edge a scrolling group puts its selected pill. */
const SELECTED_PILL_OFFSET = 80;

export function PillGroup<Value>({ isScrollable, ...props }: Props<Value>) {
  if (isScrollable) return <ScrollingPillGroup {...props} />;
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.wrappingRow}>
      {props.options.map((option) => (
        <OptionPill key={option.label} option={option} {...props} />
      ))}
    </View>
  );
}

function ScrollingPillGroup<Value>(props: Props<Value>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByIndex, setOffsetsByIndex] = useState<Record<number, number>>({});
  const selectedOffset =
    offsetsByIndex[props.options.findIndex((option) => option.value === props.value)];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_PILL_OFFSET),
      animated: false,
    });
  }, [selectedOffset]);

  return (
    <PillRow ref={scrollViewRef}>
      <View role="radiogroup" aria-label={props.label} style={styles.row}>
        {props.options.map((option, index) => (
          <View
            key={option.label}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByIndex((offsets) => ({ ...offsets, [index]: layout.x }))
            }
          >
            <OptionPill option={option} {...props} />
          </View>
        ))}
      </View>
    </PillRow>
  );
}

function OptionPill<Value>({ option, value, onChange }: Props<Value> & { option: Option<Value> }) {
  return (
    <Pill
      role="radio"
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
