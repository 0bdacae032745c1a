import { createStore } from '@/lib/createStore';
import { isDamagedDatabaseError } from '@/lib/errors/describeError';
import type { SqlDatabase } from '@/services/types';

import { deleteOtherLibraryFiles, type LibraryServices } from './libraryFiles';
import { type InstallStep, openCurrentLibrary, type OpenedLibrary } from './openCurrentLibrary';

export type LibraryState =
  | { status: 'closed' }
  | { status: 'opening' }
  | { status: 'installing'; step: InstallStep }
  | { status: 'ready'; version: number }
  | { status: 'failed'; error: unknown };

export type LibraryStore = {
  /** Keeps its identity when the file behind it is replaced. */
  library: SqlDatabase;
  getState(): LibraryState;
  subscribe(listener: () => void): () => void;
  /** Opens the newest installed library. Call it again after an update has been installed. */
  openLibrary(): Promise<void>;
};

type Options = { onLibraryReplaced: () => void };

/** Owns the connection to library.db, and reinstalls the library when a query finds it damaged. */
export function createLibraryStore(
  services: LibraryServices,
  { onLibraryReplaced }: Options,
): LibraryStore {
  const { getState, setState, subscribe } = createStore<LibraryState>({ status: 'closed' });
  let current: OpenedLibrary | null = null;
  let hasOpenedBefore = false;
  let hasReinstalled = false;

  async function openLibrary() {
    if (['opening', 'installing'].includes(getState().status)) return;
    const previous = current;
    if (previous === null) setState({ status: 'opening' });
    try {
      current = await openCurrentLibrary(services, (step) =>
        setState({ status: 'installing', step }),
      );
      await previous?.database.close();
      await deleteOtherLibraryFiles(services.contentFiles, current.fileName);
      if (hasOpenedBefore) onLibraryReplaced();
      hasOpenedBefore = true;
      setState({ status: 'ready', version: current.version });
    } catch (error) {
      setState({ status: 'failed', error });
    }
  }

  async function reinstallLibrary(damaged: OpenedLibrary) {
    // One attempt per launch, so that a fault in the bundled file cannot cause a loop.
    hasReinstalled = true;
    current = null;
    setState({ status: 'opening' });
    try {
      await damaged.database.close();
      await services.contentFiles.deleteFile(damaged.fileName);
    } catch (error) {
      setState({ status: 'failed', error });
      return;
    }
    setState({ status: 'closed' });
    await openLibrary();
  }

  async function runOnCurrent<Result>(
    operation: (database: SqlDatabase) => Promise<Result>,
  ): Promise<Result> {
    const opened = current;
    if (opened === null) throw new Error(`Library is not open: status=${getState().status}`);
    try {
      return await operation(opened.database);
    } catch (error) {
      if (isDamagedDatabaseError(error) && opened === current && !hasReinstalled)
        void reinstallLibrary(opened);
      throw error;
    }
  }

  return {
    library: {
      getAll: (sql, parameters) => runOnCurrent((database) => database.getAll(sql, parameters)),
      getFirst: (sql, parameters) => runOnCurrent((database) => database.getFirst(sql, parameters)),
      run: (sql, parameters) => runOnCurrent((database) => database.run(sql, parameters)),
      runTransaction: (statements) =>
        runOnCurrent((database) => database.runTransaction(statements)),
      close: () => runOnCurrent((database) => database.close()),
    },
    getState,
    subscribe,
    openLibrary,
  };
}
