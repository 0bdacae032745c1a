/** Returns a function that starts each call only after all earlier calls have settled. */
export function createCallQueue() {
  let previousCall: Promise<unknown> = Promise.resolve();
  return function enqueueCall<Result>(startCall: () => Promise<Result>): Promise<Result> {
    const call = previousCall.then(startCall);
    previousCall = call.catch(() => {});
    return call;
  };
}
