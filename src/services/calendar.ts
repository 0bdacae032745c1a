export type CalendarEventDetails = {
  title: string;
  location: string;
  notes: string;
  startEpochMs: number;
  endEpochMs: number;
  /** Minutes before the start. */
  alarmOffsetMinutes: number;
};

export type CalendarEvent = { id: string; notes: string; delete(): Promise<void> };

export type WritableCalendar = {
  /** False when the calendar's account may copy its events off the device. */
  isLocal: boolean;
  /** Returns the event's id. */
  createEvent(details: CalendarEventDetails): Promise<string>;
};

export type CalendarService = {
  hasPermission(): Promise<boolean>;
  /** Shows the system's prompt, unless the user has given a final answer. */
  requestPermission(): Promise<boolean>;
  openPermissionSettings(): Promise<void>;
  /** Returns the calendar for new events, and creates it if it is absent. */
  openCalendar(): Promise<WritableCalendar>;
  /** May include other apps' events. The range must be shorter than four years. */
  listEvents(startEpochMs: number, endEpochMs: number): Promise<CalendarEvent[]>;
};
