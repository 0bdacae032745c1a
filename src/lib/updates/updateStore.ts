import type { ContentVersion } from '@contracts/contentUpdates';

import { fetchContentVersion } from '@/lib/api/contentApi';
import { BackendError } from '@/lib/api/BackendError';
import { createStore } from '@/lib/createStore';
import type { LibraryStore } from '@/lib/library/libraryStore';

import { deleteArchives } from './downloadArchive';
import {
  classifyEdition,
  installUpdate,
  type UpdateProgress,
  type UpdateServices,
} from './installUpdate';

export type UpdateState =
  | { status: 'idle' | 'checking' | 'current' | 'incompatible' | 'cancelling' | 'installed' }
  | { status: 'available'; edition: ContentVersion }
  | { status: 'installing'; edition: ContentVersion; progress: UpdateProgress }
  | { status: 'failed'; error: unknown };

export type UpdateStore = ReturnType<typeof createUpdateStore>;

class UpdateCancelledError extends Error {}

/** Runs outside React, so an update continues after the user leaves Settings. */
export function createUpdateStore(services: UpdateServices, libraryStore: LibraryStore) {
  const { getState, setState, subscribe } = createStore<UpdateState>({ status: 'idle' });

  async function checkForUpdate() {
    const libraryState = libraryStore.getState();
    if (
      libraryState.status !== 'ready' ||
      ['checking', 'installing', 'cancelling'].includes(getState().status)
    )
      return;
    setState({ status: 'checking' });
    try {
      const edition = await fetchContentVersion(services.backend);
      const status = classifyEdition(edition, libraryState.version);
      if (status !== 'available') await deleteArchives(services.contentFiles);
      setState(status === 'available' ? { status, edition } : { status });
    } catch (error) {
      const hasNoEdition = error instanceof BackendError && error.code === 'no_edition';
      setState(hasNoEdition ? { status: 'current' } : { status: 'failed', error });
    }
  }

  async function startUpdate() {
    const state = getState();
    if (state.status !== 'available') return;
    const { edition } = state;
    const reportProgress = (progress: UpdateProgress) => {
      if (getState().status === 'cancelling') throw new UpdateCancelledError();
      setState({ status: 'installing', edition, progress });
    };
    reportProgress({ step: 'downloading', ratio: 0 });
    try {
      await installUpdate(services, edition, reportProgress);
      await libraryStore.openLibrary();
      setState({ status: 'installed' });
    } catch (error) {
      setState(getState().status === 'cancelling' ? state : { status: 'failed', error });
    }
  }

  function cancelUpdate() {
    if (getState().status === 'installing') setState({ status: 'cancelling' });
  }

  return { getState, subscribe, checkForUpdate, startUpdate, cancelUpdate };
}
