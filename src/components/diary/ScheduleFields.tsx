import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { TimeField } from '@/components/form/TimeField';
import { Notice } from '@/components/ui/Notice';
import { SelectField } from '@/components/ui/SelectField';
import { useEntriesInRange } from '@/hooks/diary/useDiaryQueries';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatDate, getDayRange } from '@/lib/diary/dates';
import { REMINDER_OFFSETS_MINUTES } from '@/lib/diary/entry';
import type { ScheduleValues } from '@/lib/diary/forms';
import { listOptions, PURPOSE_LABELS, REMINDER_LABELS } from '@/lib/diary/labels';
import { listScheduleWarnings } from '@/lib/diary/scheduleWarnings';
import { parseNigerianDateTime } from '@/lib/format/wallClock';
import { spacing } from '@/theme';

import { SyncedCalendarNotice } from './SyncedCalendarNotice';

const PURPOSE_OPTIONS = [{ value: null, label: 'Not stated' }, ...listOptions(PURPOSE_LABELS)];
const REMINDER_OPTIONS = [
  { value: null, label: 'None' },
  ...REMINDER_OFFSETS_MINUTES.map((value) => ({ value, label: REMINDER_LABELS[value] })),
];

type Props = {
  /** The entry being edited or adjourned, which cannot clash with the new date. */
  entryId?: string;
};

/** The date, time, purpose and reminder of the enclosing FormProvider's form. */
export function ScheduleFields({ entryId }: Props) {
  const { control } = useFormContext<ScheduleValues>();
  const { field: date, fieldState: dateState } = useController({ control, name: 'date' });
  const { field: time, fieldState: timeState } = useController({ control, name: 'time' });
  const { field: purpose } = useController({ control, name: 'purpose' });
  const { field: reminder } = useController({ control, name: 'reminderOffsetMinutes' });

  return (
    <>
      <View style={styles.row}>
        <View style={styles.wideField}>
          <DateField
            isRequired
            label="Date"
            value={date.value}
            onChange={date.onChange}
            hint={date.value ? formatDate(date.value, 'EEEE') : undefined}
            errorMessage={dateState.error?.message}
          />
        </View>
        <View style={styles.narrowField}>
          <TimeField
            isRequired
            label="Time"
            value={time.value}
            onChange={time.onChange}
            hint="Nigerian time"
            errorMessage={timeState.error?.message}
          />
        </View>
      </View>
      {date.value !== '' && time.value !== '' && (
        <ScheduleWarnings date={date.value} time={time.value} entryId={entryId} />
      )}
      <View style={styles.row}>
        <View style={styles.wideField}>
          <SelectField
            label="Fixed for"
            options={PURPOSE_OPTIONS}
            value={purpose.value}
            onChange={purpose.onChange}
          />
        </View>
        <View style={styles.wideField}>
          <SelectField
            label="Reminder"
            options={REMINDER_OPTIONS}
            value={reminder.value}
            onChange={reminder.onChange}
          />
        </View>
      </View>
      <SyncedCalendarNotice />
    </>
  );
}

function ScheduleWarnings({ date, time, entryId }: Props & { date: string; time: string }) {
  const nowEpochMs = useCurrentTime();
  const { data: dayEntries = [] } = useEntriesInRange(getDayRange(date));
  const otherEntries = dayEntries.filter(({ id }) => id !== entryId);
  return listScheduleWarnings(parseNigerianDateTime(date, time), otherEntries, nowEpochMs).map(
    (warning) => <Notice key={warning} icon="alert-circle-outline" message={warning} />,
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  wideField: { flexGrow: 1, minWidth: 160 },
  narrowField: { flexGrow: 1, minWidth: 110 },
});
