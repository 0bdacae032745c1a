const MAXIMUM_BATCH_SIZE = 100;

type Call<Input, Output> = {
  input: Input;
  resolve(output: Output | undefined): void;
  reject(error: unknown): void;
};

/**
 * Runs one batch at a time, and gathers the calls made meanwhile into the next. A lone call starts
 * at once, and under load many share a round trip and a commit. `runBatch` returns at most one
 * output for each input, with that input's `index`. A call without one resolves to undefined.
 */
export function createBatcher<Input extends object, Output extends { index: number }>(
  runBatch: (inputs: (Input & { index: number })[]) => Promise<Output[]>,
) {
  const pendingCalls: Call<Input, Output>[] = [];
  let isRunning = false;

  async function runPendingCalls() {
    isRunning = true;
    while (pendingCalls.length > 0) {
      const calls = pendingCalls.splice(0, MAXIMUM_BATCH_SIZE);
      try {
        const outputs = await runBatch(calls.map(({ input }, index) => ({ ...input, index })));
        const outputsByIndex = new Map(outputs.map((output) => [output.index, output]));
        calls.forEach(({ resolve }, index) => resolve(outputsByIndex.get(index)));
      } catch (error) {
        // Waiting calls fail too, so that an outage cannot build a backlog of timeouts.
        for (const { reject } of [...calls, ...pendingCalls.splice(0)]) reject(error);
      }
    }
    isRunning = false;
  }

  return (input: Input) =>
    new Promise<Output | undefined>((resolve, reject) => {
      pendingCalls.push({ input, resolve, reject });
      if (!isRunning) void runPendingCalls();
    });
}
