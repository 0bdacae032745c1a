import { WallClockField, type WallClockFieldProps } from './WallClockField';

const COURT_SITTING_TIME = '09:00';

/** `value` is HH:mm. */
export function TimeField(props: WallClockFieldProps) {
  return (
    <WallClockField
      {...props}
      mode="time"
      valueText={props.value}
      placeholder="HH:MM"
      getInitialValue={() => COURT_SITTING_TIME}
    />
  );
}
