import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import type { PickerRequest } from '@/services/datePicker';
import { datePicker } from '@/services/native/datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Opens the current platform's picker, and returns its native options and its result. */
function openPicker(request: PickerRequest) {
  if ('openDialog' in datePicker) {
    const result = datePicker.openDialog(request);
    return { result, options: jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0] };
  }
  const { InlinePicker } = datePicker;
  const result = new Promise((resolve) => {
    render(<InlinePicker {...request} colorScheme="light" accentColor="teal" onChange={resolve} />);
  });
  return { result, options: jest.mocked(DateTimePicker).mock.lastCall![0] };
}

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

test('opens on the given date in GMT', () => {
  const { options } = openPicker({ mode: 'date', value: '2027-03-05' });
  expect(options).toMatchObject({ timeZoneName: 'GMT', value: new Date('2027-03-05T12:00:00Z') });
});

test.each([
  ['date', '2027-03-05', '2027-12-31'],
  ['time', '09:00', '23:30'],
] as const)('returns the picked %s as a wall-clock string', async (mode, value, expectedValue) => {
  const { options, result } = openPicker({ mode, value });
  options.onValueChange?.(CHANGE_EVENT, new Date('2027-12-31T23:30:00Z'));
  expect(await result).toBe(expectedValue);
});
