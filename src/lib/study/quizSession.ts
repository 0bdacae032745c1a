import { createStore } from '@/lib/createStore';
import type { SqlDatabase } from '@/services/types';

import { type Attempt, isExpired, isRevealed, type QuizItem } from './attempt';
import { finishAttempt, saveCurrentIndex, saveItem } from './attemptStore';

/**
 * active -> submitting -> finished. A failed submission returns to `active` before the deadline,
 * and moves to `failed` after it, where only `submitAttempt` is accepted.
 */
export type QuizState = { attempt: Attempt } & (
  { status: 'active' | 'submitting' | 'finished' } | { status: 'failed'; error: unknown }
);

export type QuizSession = ReturnType<typeof createQuizSession>;

type Options = {
  userDatabase: SqlDatabase;
  attempt: Attempt;
  /** Called when a write fails. The state then still matches the stored answers. */
  onError(error: unknown): void;
};

/** The wall clock is polled because a single timeout does not advance while the phone sleeps. */
const DEADLINE_POLL_INTERVAL_MS = 250;

/** Writes run one at a time in order of arrival, and an answer is shown only after it is stored. */
export function createQuizSession({ userDatabase, attempt, onError }: Options) {
  const { getState, setState, subscribe } = createStore<QuizState>({
    attempt,
    status: attempt.finishedAt === null ? 'active' : 'finished',
  });
  let lastWrite = Promise.resolve();

  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(write).catch(onError);
    return lastWrite;
  }

  function isAcceptingInput(): boolean {
    return getState().status === 'active' && !isExpired(attempt, Date.now());
  }

  async function updateCurrentItem(getNextItem: (item: QuizItem) => QuizItem) {
    if (!isAcceptingInput()) return;
    const position = getState().attempt.currentIndex;
    await enqueueWrite(async () => {
      const previousItem = getState().attempt.items[position];
      if (!previousItem) return;
      const item = getNextItem(previousItem);
      await saveItem(userDatabase, { attemptId: attempt.id, position, item }, Date.now());
      const items = getState().attempt.items.map((other, index) =>
        index === position ? item : other,
      );
      setState({ ...getState(), attempt: { ...getState().attempt, items } });
    });
  }

  async function submitAttempt() {
    if (getState().status === 'submitting' || getState().status === 'finished') return;
    setState({ status: 'submitting', attempt: getState().attempt });
    await enqueueWrite(async () => {
      try {
        const finishedAttempt = await finishAttempt(userDatabase, attempt.id, Date.now());
        setState({ status: 'finished', attempt: finishedAttempt });
      } catch (error) {
        if (isExpired(attempt, Date.now())) {
          setState({ status: 'failed', attempt: getState().attempt, error });
        } else {
          setState({ status: 'active', attempt: getState().attempt });
          onError(error);
        }
      }
    });
  }

  function submitIfExpired() {
    if (getState().status === 'active' && isExpired(attempt, Date.now())) void submitAttempt();
  }

  return {
    getState,

    subscribe,

    /** Submits at the deadline, or at once if it has passed. Returns a function that stops it. */
    watchDeadline() {
      submitIfExpired();
      const interval = setInterval(submitIfExpired, DEADLINE_POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },

    /** In an untimed attempt the first answer is final, because it reveals the correct one. */
    selectOption: (selectedIndex: number) =>
      updateCurrentItem((item) => (isRevealed(attempt, item) ? item : { ...item, selectedIndex })),

    toggleFlag: () => updateCurrentItem((item) => ({ ...item, isFlagged: !item.isFlagged })),

    async showQuestion(currentIndex: number) {
      if (!isAcceptingInput() || !attempt.items[currentIndex]) return;
      setState({ ...getState(), attempt: { ...getState().attempt, currentIndex } });
      await enqueueWrite(() => saveCurrentIndex(userDatabase, getState().attempt, Date.now()));
    },

    submitAttempt,

    waitForWrites: () => lastWrite,
  };
}
