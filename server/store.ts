import type { Question } from '@contracts/questions';

import type { Logger } from './logger';
import type { Room } from './rooms/room';

export type RoomReading = {
  room: Room;
  /** The store's clock, which is the only one that judges a room. */
  nowMs: number;
  /** Server uptime since the host was last marked present. */
  hostAbsentMs: number;
};

export type RoomListener = {
  onRoomChange(code: string): void;
  /** Notifications may have been lost. */
  onResubscribe(): void;
};

/** Persistence and notification for every instance of the server. It holds no game rules. */
export type Store = {
  getTime(): Promise<number>;

  /** Adds questions and replaces those of the same or a lower edition. It deletes none. */
  saveQuestions(questions: Question[], editionVersion: number): Promise<void>;
  /** Returns those that exist, in no particular order. */
  getQuestions(ids: string[]): Promise<Question[]>;

  /** Marks the host present. Returns false when the code is taken. */
  insertRoom(room: Room): Promise<boolean>;
  readRoom(code: string): Promise<RoomReading | null>;
  /** Returns false, and writes nothing, unless the stored revision is `room.revision - 1`. */
  replaceRoom(room: Room, options: { shouldNotify: boolean }): Promise<boolean>;
  /** Returns the codes of rooms that are past `getDueAt` or `getHostTimeoutMs`. */
  listDueRooms(): Promise<string[]>;
  /** Deletes, with a notification, the rooms that expired more than `delayMs` ago. */
  deleteExpiredRooms(delayMs: number): Promise<void>;

  /** Adds the time since any instance's last call, up to `maximumStepMs`, to the uptime. */
  advanceUptime(maximumStepMs: number): Promise<void>;
  markHostsPresent(codes: string[]): Promise<void>;

  /** Resolves, once notifications are being received, to a function that ends them. */
  subscribeToRooms(listener: RoomListener, logger: Logger): Promise<() => Promise<void>>;
};
