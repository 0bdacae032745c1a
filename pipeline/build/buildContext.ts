import type { LibraryDocument, Section } from '@contracts/library';
import type { Database } from 'better-sqlite3';

export type NewDocument = Omit<LibraryDocument, 'sectionCount'>;
export type NewSection = Omit<Section, 'documentId' | 'position'>;

export type BuildContext = {
  /** The database under construction. It replaces library.db only after every stage succeeds. */
  database: Database;
  contentDirectory: string;
  /** May not exist. A stage skips the checks that need a text which is absent. */
  corpusDirectory: string;
  insertDocument(document: NewDocument, sections: NewSection[]): void;
};

/** Validates one kind of content and writes it to the database. Throws on malformed input. */
export type BuildStage = {
  name: string;
  run(context: BuildContext): void;
};
