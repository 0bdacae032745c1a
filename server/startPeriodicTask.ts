import type { Logger } from './logger';

type TaskOptions = { name: string; intervalMs: number; logger: Logger; runTask(): Promise<void> };

/**
 * Calls `runTask` `intervalMs` after its previous call has settled. Only the first of consecutive
 * failures is logged. Returns a function that stops the task and awaits a call in progress.
 */
export function startPeriodicTask({ name, intervalMs, logger, runTask }: TaskOptions) {
  let isStopped = false;
  let isFailing = false;
  let currentRun: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout>;

  async function runOnce() {
    try {
      await runTask();
      if (isFailing) logger.info({ task: name }, 'Periodic task recovered');
      isFailing = false;
    } catch (error) {
      if (!isFailing) logger.error({ task: name, err: error }, 'Periodic task failed');
      isFailing = true;
    }
    if (!isStopped) scheduleRun();
  }

  function scheduleRun() {
    timer = setTimeout(() => (currentRun = runOnce()), intervalMs);
  }

  scheduleRun();
  return async function stopTask() {
    isStopped = true;
    clearTimeout(timer);
    await currentRun;
  };
}
