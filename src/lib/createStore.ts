/** Observable state outside React, in the shape that `useSyncExternalStore` reads. */
export function createStore<State>(initialState: State) {
  const listeners = new Set<() => void>();
  let state = initialState;
  return {
    getState: () => state,
    setState(nextState: State) {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
