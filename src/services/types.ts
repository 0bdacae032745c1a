import type { LibraryManifest } from '@contracts/library';

import type { AdService } from './ads';
import type { BackendService, NetworkService } from './backend';
import type { BillingService } from './billing';
import type { CalendarService } from './calendar';
import type { DatePickerService } from './datePicker';

export type SqlValue = string | number | null | Uint8Array;
export type SqlStatement = { sql: string; parameters?: SqlValue[] };

/** One SQLite connection. Every `sql` is a single statement with positional parameters. */
export type SqlDatabase = {
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  getFirst<Row>(sql: string, parameters?: SqlValue[]): Promise<Row | null>;
  run(sql: string, parameters?: SqlValue[]): Promise<{ changeCount: number }>;
  /** Applies all of the statements or none. No other call on the connection interleaves. */
  runTransaction(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
};

export type DatabaseService = {
  /** Opens `fileName` in the data directory, and creates it if it is absent. */
  open(fileName: string): Promise<SqlDatabase>;
};

/** Files in the data directory, which is excluded from device backups. */
export type ContentFileService = {
  getBundledManifest(): Promise<LibraryManifest>;
  copyBundledLibrary(fileName: string): Promise<void>;
  listFiles(): Promise<string[]>;
  /** Returns null when the file is absent. */
  getFileSize(fileName: string): Promise<number | null>;
  readBytes(fileName: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates the file when it is absent. */
  appendBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  calculateMd5(fileName: string): Promise<string>;
  /** `targetFileName` must not exist. */
  renameFile(fileName: string, targetFileName: string): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile(fileName: string): Promise<void>;
  getAvailableBytes(): Promise<number>;
};

export type SecureStorageService = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
};

export type SharedFile = { fileName: string; mimeType: string; bytes: Uint8Array };

export type SharingService = {
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Prints `html` to an A4 PDF with the given margin on every side, then shares it. */
  sharePdf(pdf: { fileName: string; html: string; marginPoints: number }): Promise<void>;
  /** Returns the text of a file that the user picks, or null if the user cancels. */
  pickTextFile(maximumBytes: number): Promise<string | null>;
};

export type DeviceService = {
  appVersion: string;
  createUuid(): string;
  /** Returns the lowercase hex digest of the UTF-8 bytes of `text`. */
  calculateSha256(text: string): Promise<string>;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  playHaptic(feedback: 'selection' | 'success' | 'error'): void;
};

export type Services = {
  databases: DatabaseService;
  contentFiles: ContentFileService;
  secureStorage: SecureStorageService;
  sharing: SharingService;
  device: DeviceService;
  datePicker: DatePickerService;
  calendar: CalendarService;
  /** Null when the app was built without a backend address. */
  backend: BackendService | null;
  network: NetworkService;
  billing: BillingService;
  ads: AdService;
};
