import { ScrollView, StyleSheet } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { useRecentCourts } from '@/hooks/diary/useDiaryQueries';
import { sizes, spacing } from '@/theme';

const RECENT_COURT_COUNT = 3;

type Props = { onSelect: (court: string) => void };

export function RecentCourts({ onSelect }: Props) {
  const { data: courts = [] } = useRecentCourts(RECENT_COURT_COUNT);
  if (courts.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label="Recent courts"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {courts.map((court) => (
        <Pill key={court} label={court} onPress={() => onSelect(court)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -sizes.screenMargin, marginVertical: -spacing.xs },
  row: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
