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
  let currentLibrary: OpenedLibrary | null = null;
  let hasOpenedBefore = false;
  let hasReinstalled = false;

  async function openLibrary() {
    if (['opening', 'installing'].includes(getState().status)) return;
    const previousLibrary = currentLibrary;
    if (previousLibrary === null) setState({ status: 'opening' });
    try {
      currentLibrary = await openCurrentLibrary(services, (step) =>
        setState({ status: 'installing', step }),
      );
      await previousLibrary?.database.close();
      await deleteOtherLibraryFiles(services.contentFiles, currentLibrary.fileName);
      if (hasOpenedBefore) onLibraryReplaced();
      hasOpenedBefore = true;
      setState({ status: 'ready', version: currentLibrary.version });
    } catch (error) {
      setState({ status: 'failed', error });
    }
  }

  async function reinstallLibrary(damagedLibrary: OpenedLibrary) {
    // One attempt per launch, so that a fault in the bundled file cannot cause a loop.
    hasReinstalled = true;
    currentLibrary = null;
    setState({ status: 'opening' });
    try {
      await damagedLibrary.database.close();
      await services.contentFiles.deleteFile(damagedLibrary.fileName);
    } catch (error) {
      setState({ status: 'failed', error });
      return;
    }
    setState({ status: 'closed' });
    await openLibrary();
  }

  async function runOnCurrentLibrary<Result>(
    operation: (database: SqlDatabase) => Promise<Result>,
  ): Promise<Result> {
    const openedLibrary = currentLibrary;
    if (openedLibrary === null) throw new Error(`Library is not open: status=${getState().status}`);
    try {
      return await operation(openedLibrary.database);
    } catch (error) {
      if (isDamagedDatabaseError(error) && openedLibrary === currentLibrary && !hasReinstalled)
        void reinstallLibrary(openedLibrary);
      throw error;
    }
  }

  return {
    library: {
      getAll: (sql, parameters) =>
        runOnCurrentLibrary((database) => database.getAll(sql, parameters)),
      getFirst: (sql, parameters) =>
        runOnCurrentLibrary((database) => database.getFirst(sql, parameters)),
      run: (sql, parameters) => runOnCurrentLibrary((database) => database.run(sql, parameters)),
      runTransaction: (statements) =>
        runOnCurrentLibrary((database) => database.runTransaction(statements)),
      close: () => runOnCurrentLibrary((database) => database.close()),
    },
    getState,
    subscribe,
    openLibrary,
  };
}
