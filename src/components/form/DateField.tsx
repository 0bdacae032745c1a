import { formatWallClockDate, getNigerianDate } from '@/lib/format/wallClock';

import { WallClockField, type WallClockFieldProps } from './WallClockField';

function getCurrentDate(): string {
  return getNigerianDate(Date.now());
}

/** `value` is YYYY-MM-DD and is shown as DD/MM/YYYY. */
export function DateField(props: WallClockFieldProps) {
  return (
    <WallClockField
      {...props}
      mode="date"
      valueText={formatWallClockDate(props.value)}
      placeholder="DD/MM/YYYY"
      getInitialValue={getCurrentDate}
    />
  );
}
