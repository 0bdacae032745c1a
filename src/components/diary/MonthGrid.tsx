import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import {
  buildMonthGrid,
  formatDate,
  formatFullDate,
  getMonthStart,
  shiftMonths,
} from '@/lib/diary/dates';
import { formatCount } from '@/lib/format/numbers';
import { createThemedStyles, radius, spacing } from '@/theme';

import { PeriodSwitcher } from './PeriodSwitcher';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MAXIMUM_DOT_COUNT = 3;
const MAXIMUM_FONT_MULTIPLIER = 1.4;

type Props = {
  selectedDate: string;
  currentDate: string;
  entryCountsByDate: Map<string, number>;
  onSelect: (date: string) => void;
};

export function MonthGrid({ selectedDate, currentDate, entryCountsByDate, onSelect }: Props) {
  const styles = useStyles();

  function stepMonth(direction: number) {
    const monthStart = shiftMonths(getMonthStart(selectedDate), direction);
    onSelect(monthStart === getMonthStart(currentDate) ? currentDate : monthStart);
  }

  function renderDay(date: string) {
    const entryCount = entryCountsByDate.get(date) ?? 0;
    const isSelected = date === selectedDate;
    const isToday = date === currentDate;
    const unselectedColor = isToday ? 'primary' : 'text';
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${isToday ? 'Today, ' : ''}${formatFullDate(date)}, ${formatCount(entryCount, 'court date')}`}
        onPress={() => onSelect(date)}
        style={[styles.cell, isToday && styles.today, isSelected && styles.selectedDay]}
      >
        <Typography
          variant="bodyMedium"
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={MAXIMUM_FONT_MULTIPLIER}
        >
          {formatDate(date, 'd')}
        </Typography>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(entryCount, MAXIMUM_DOT_COUNT) }, (_, index) => (
            <View key={index} style={[styles.dot, isSelected && styles.selectedDot]} />
          ))}
        </View>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <PeriodSwitcher
          title={formatDate(selectedDate, 'MMMM yyyy')}
          unit="month"
          onStep={stepMonth}
        />
      </View>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <View key={index} style={styles.cell}>
            <Typography
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={MAXIMUM_FONT_MULTIPLIER}
            >
              {initial}
            </Typography>
          </View>
        ))}
      </View>
      <View role="radiogroup" aria-label="Day">
        {buildMonthGrid(selectedDate).map((week, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {week.map((date, dayIndex) =>
              date ? renderDay(date) : <View key={dayIndex} style={styles.cell} />,
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.sm, paddingTop: spacing.xs, marginBottom: spacing.xs },
  header: { paddingLeft: spacing.sm },
  week: { flexDirection: 'row' },
  // Seven cells of 44 points do not fit a screen of 320.
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  today: { backgroundColor: colors.primaryContainer },
  selectedDay: { backgroundColor: colors.primary },
  dots: { position: 'absolute', bottom: spacing.xs, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radius.pill, backgroundColor: colors.primary },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
