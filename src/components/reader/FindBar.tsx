import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Typography } from '@/components/ui/Typography';
import type { FindState } from '@/hooks/reader/useFind';
import { describeError } from '@/lib/errors/describeError';
import { MAXIMUM_QUERY_LENGTH, MINIMUM_QUERY_LENGTH } from '@/lib/search/parseQuery';
import { sizes, spacing } from '@/theme';

function describeProgress({ query, error, isLoading, activeIndex, matchCount }: FindState): string {
  if (query === '') return `Type at least ${MINIMUM_QUERY_LENGTH} characters`;
  if (error) return describeError(error);
  if (isLoading) return 'Finding…';
  return activeIndex === null ? 'No matches' : `${activeIndex + 1} of ${matchCount}`;
}

type Props = {
  find: FindState;
  label?: string;
  /** Says where the selected match is: "Section 36". */
  context?: string;
};

/** Replaces a screen's header while `find.isOpen`. Android's back button closes it. */
export function FindBar({ find, label = 'Find in document', context }: Props) {
  const { closeFind } = find;
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeFind();
        return true;
      });
      return () => subscription.remove();
    }, [closeFind]),
  );

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        <SearchField
          autoFocus
          label={label}
          value={find.input}
          maxLength={MAXIMUM_QUERY_LENGTH}
          onChangeText={find.changeInput}
          onSubmitEditing={Keyboard.dismiss}
          style={styles.flexible}
        />
        <Button variant="text" label="Done" onPress={closeFind} />
      </View>
      <View style={styles.row}>
        <Typography
          variant="captionStrong"
          color="textSecondary"
          aria-live="polite"
          style={styles.flexible}
        >
          {describeProgress(find)}
          {find.activeIndex !== null && context ? ` · ${context}` : null}
        </Typography>
        <IconButton
          icon="chevron-up"
          label="Previous match"
          isDisabled={find.matchCount === 0}
          onPress={find.showPreviousMatch}
        />
        <IconButton
          icon="chevron-down"
          label="Next match"
          isDisabled={find.matchCount === 0}
          onPress={find.showNextMatch}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, paddingLeft: sizes.screenMargin, paddingRight: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  flexible: { flex: 1 },
});
