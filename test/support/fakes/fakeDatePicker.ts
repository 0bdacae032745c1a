import type { DialogDatePicker } from '@/services/datePicker';

import { spyOnMethods } from './spyOnMethods';

/** The dialog is cancelled unless a test calls `openDialog.mockResolvedValueOnce('2027-03-05')`. */
export function createFakeDatePicker() {
  return spyOnMethods<DialogDatePicker>({ openDialog: async () => null });
}
