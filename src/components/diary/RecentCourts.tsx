import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { useRecentCourts } from '@/hooks/diary/useDiaryQueries';
import { spacing } from '@/theme';

const RECENT_COURT_COUNT = 3;

type Props = { onSelect: (court: string) => void };

export function RecentCourts({ onSelect }: Props) {
  const { data: courts = [] } = useRecentCourts(RECENT_COURT_COUNT);
  if (courts.length === 0) return null;
  return (
    <View role="group" aria-label="Recent courts" style={styles.row}>
      {courts.map((court) => (
        <Pill key={court} label={court} onPress={() => onSelect(court)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
