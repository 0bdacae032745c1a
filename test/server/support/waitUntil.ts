import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

export async function waitUntil(isSatisfied) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (Date.now() > deadlineMs) throw new Error(`Condition not met: timeoutMs=${TIMEOUT_MS}`);
    await sleep(POLL_INTERVAL_MS);
  }
}
