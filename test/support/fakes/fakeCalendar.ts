import { createCalendarStandIn, INITIAL_CALENDAR_STATE } from '../../../dev/createCalendarStandIn';
import { spyOnMethods } from './spyOnMethods';

/** A test reads `state.events`, and assigns to `state` to deny permission or remove an event. */
export function createFakeCalendar() {
  const state = { ...INITIAL_CALENDAR_STATE };
  const calendar = createCalendarStandIn({
    readState: () => state,
    updateState: (changes) => void Object.assign(state, changes),
  });
  return { ...spyOnMethods(calendar), state };
}
