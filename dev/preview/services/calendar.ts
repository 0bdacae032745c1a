import {
  type CalendarState,
  createCalendarStandIn,
  INITIAL_CALENDAR_STATE,
} from '../../createCalendarStandIn';

const STORAGE_KEY = 'previewCalendar';

const store = {
  readState(): CalendarState {
    return { ...INITIAL_CALENDAR_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') };
  },
  updateState(changes: Partial<CalendarState>) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...store.readState(), ...changes }));
  },
};

declare global {
  interface Window {
    /** Inspects and changes the stand-in calendar, from the browser's console or a test. */
    previewCalendar: typeof store;
  }
}

window.previewCalendar = store;
// The phone frame shows the app in an iframe, and the console starts in the top window.
window.parent.previewCalendar = store;

export const calendar = createCalendarStandIn(store);
