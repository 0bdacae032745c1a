import { type QueryKey, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDebouncedValue } from '@/hooks/search/useDebouncedValue';
import { MINIMUM_QUERY_LENGTH } from '@/lib/search/parseQuery';

const DEBOUNCE_MS = 250;

type Options<Match> = {
  /** Identifies the text that `findMatches` scans. */
  queryKey: QueryKey;
  findMatches: (query: string, signal: AbortSignal) => Promise<Match[]>;
  /** Whether a match is at or after the reading position. The first such match is shown first. */
  isAtOrAfterViewport: (match: Match) => boolean;
  onShowMatch: (match: Match) => void;
};

export type FindState = Omit<ReturnType<typeof useFind>, 'activeMatch'>;

/** The state behind a `FindBar`, for any text and any representation of a match. */
export function useFind<Match>({
  queryKey,
  findMatches,
  isAtOrAfterViewport,
  onShowMatch,
}: Options<Match>) {
  const [isOpen, setIsOpen] = useState(false);
  const [input, setInput] = useState('');
  const [stepState, setStepState] = useState({ query: '', count: 0 });
  const debouncedInput = useDebouncedValue(input.trim(), DEBOUNCE_MS);
  const query = isOpen && debouncedInput.length >= MINIMUM_QUERY_LENGTH ? debouncedInput : '';

  const { data, error, isLoading } = useQuery({
    queryKey: [...queryKey, query],
    queryFn: async ({ signal }) => {
      const matches = await findMatches(query, signal);
      return { matches, firstIndex: Math.max(0, matches.findIndex(isAtOrAfterViewport)) };
    },
    enabled: query !== '',
    gcTime: 0,
  });

  const stepCount = stepState.query === query ? stepState.count : 0;
  const matchCount = data?.matches.length ?? 0;
  const activeIndex = data && matchCount > 0 ? (data.firstIndex + stepCount) % matchCount : null;
  const activeMatch = activeIndex === null ? undefined : data?.matches[activeIndex];

  const showMatch = useEffectEvent(onShowMatch);
  useEffect(() => {
    if (activeMatch !== undefined) showMatch(activeMatch);
  }, [activeMatch, stepCount]);

  return {
    isOpen,
    input,
    /** Empty until the input is long enough. */
    query,
    isLoading,
    error,
    matchCount,
    activeIndex,
    activeMatch,
    changeInput: setInput,
    showNextMatch: () => setStepState({ query, count: stepCount + 1 }),
    // Stepping forward by all but one wraps backwards without a negative remainder.
    showPreviousMatch: () => setStepState({ query, count: stepCount + matchCount - 1 }),
    openFind: () => setIsOpen(true),
    closeFind() {
      setIsOpen(false);
      setInput('');
      setStepState({ query: '', count: 0 });
    },
  };
}
