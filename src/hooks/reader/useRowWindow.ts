import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useId } from 'react';

import { useLibrary } from '@/context/LibraryContext';
import type { ReaderAnchor } from '@/lib/reader/readerAnchor';
import {
  getNextPageRequest,
  getPreviousPageRequest,
  listRowPage,
  type RowPageRequest,
} from '@/lib/reader/readerRows';

/** `id` differs for every jump, also between two jumps to one anchor. */
export type ReaderJump = { id: number; anchor: ReaderAnchor };

/** Bounds the mounted rows. Loading a further page drops the one at the opposite end. */
const MAXIMUM_PAGE_COUNT = 8;

/** Loads a sliding window of rows. After each jump, its first row is the anchor. */
export function useRowWindow(documentId: string, jump: ReaderJump) {
  const library = useLibrary();
  const mountId = useId();
  const initialPageParam: RowPageRequest = { direction: 'from', address: jump.anchor };
  return useInfiniteQuery({
    queryKey: ['library', 'reader', 'rows', mountId, documentId, jump.id],
    queryFn: async ({ pageParam }) => ({
      jump,
      rows: await listRowPage(library, documentId, pageParam),
    }),
    initialPageParam,
    getPreviousPageParam: ({ rows }) => getPreviousPageRequest(rows),
    getNextPageParam: ({ rows }) => getNextPageRequest(rows),
    maxPages: MAXIMUM_PAGE_COUNT,
    placeholderData: keepPreviousData,
    // Structural sharing compares by index, so it would copy every row after a prepend.
    structuralSharing: false,
    gcTime: 0,
  });
}
