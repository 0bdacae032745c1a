import { StyleSheet, View } from 'react-native';

import { Pill } from '@/components/ui/Pill';
import { PillRow } from '@/components/ui/PillRow';
import { useRecentCourts } from '@/hooks/diary/useDiaryQueries';
import { sizes, spacing } from '@/theme';

const RECENT_COURT_COUNT = 3;

type Props = { onSelect: (court: string) => void };

export function RecentCourts({ onSelect }: Props) {
  const { data: courts = [] } = useRecentCourts(RECENT_COURT_COUNT);
  if (courts.length === 0) return null;
  return (
    <View role="group" aria-label="Recent courts" style={styles.group}>
      <PillRow>
        {courts.map((court) => (
          <Pill key={court} label={court} onPress={() => onSelect(court)} />
        ))}
      </PillRow>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginHorizontal: -sizes.screenMargin, marginVertical: -spacing.xs },
});
