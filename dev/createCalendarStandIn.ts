import type { CalendarEventDetails, CalendarService } from '@/services/calendar';

export type CalendarState = {
  isPermissionGranted: boolean;
  isLocal: boolean;
  events: (CalendarEventDetails & { id: string })[];
};

type CalendarStore = {
  readState(): CalendarState;
  updateState(changes: Partial<CalendarState>): void;
};

export const INITIAL_CALENDAR_STATE: CalendarState = {
  isPermissionGranted: true,
  isLocal: true,
  events: [],
};

/** The calendar of the browser preview and of the tests, over state that the caller stores. */
export function createCalendarStandIn({ readState, updateState }: CalendarStore): CalendarService {
  function readPermittedState(): CalendarState {
    const state = readState();
    if (!state.isPermissionGranted)
      throw new Error('Calendar access refused: isPermissionGranted=false');
    return state;
  }

  async function createEvent(details: CalendarEventDetails) {
    const id = crypto.randomUUID();
    updateState({ events: [...readPermittedState().events, { ...details, id }] });
    return id;
  }

  async function deleteEvent(eventId: string) {
    updateState({ events: readPermittedState().events.filter(({ id }) => id !== eventId) });
  }

  return {
    hasPermission: async () => readState().isPermissionGranted,
    requestPermission: async () => readState().isPermissionGranted,
    openPermissionSettings: async () => updateState({ isPermissionGranted: true }),
    openCalendar: async () => ({ isLocal: readPermittedState().isLocal, createEvent }),
    listEvents: async (startEpochMs, endEpochMs) =>
      readPermittedState()
        .events.filter(
          (event) => event.endEpochMs > startEpochMs && event.startEpochMs < endEpochMs,
        )
        .map(({ id, notes }) => ({ id, notes, delete: () => deleteEvent(id) })),
  };
}
