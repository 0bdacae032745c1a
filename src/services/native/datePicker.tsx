import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import type {
  DatePickerService,
  InlinePickerProps,
  PickerMode,
  PickerRequest,
} from '../datePicker';

/** The pickers run in GMT, so the phone's time zone and daylight saving cannot shift a value. */
const PICKER_TIME_ZONE = 'GMT';

function convertToInstant({ mode, value }: PickerRequest): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function convertToWallClock(mode: PickerMode, instant: Date): string {
  const isoText = instant.toISOString();
  return mode === 'date' ? isoText.slice(0, 10) : isoText.slice(11, 16);
}

function openDialog(request: PickerRequest): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode: request.mode,
      value: convertToInstant(request),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      firstDayOfWeek: 1,
      onValueChange: (_event, instant) => resolve(convertToWallClock(request.mode, instant)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function InlinePicker({ mode, value, colorScheme, accentColor, onChange }: InlinePickerProps) {
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={convertToInstant({ mode, value })}
      timeZoneName={PICKER_TIME_ZONE}
      locale="en-GB"
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, instant) => onChange(convertToWallClock(mode, instant))}
    />
  );
}

export const datePicker: DatePickerService =
  Platform.OS === 'android' ? { openDialog } : { InlinePicker };
