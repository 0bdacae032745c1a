import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

const MINUTE_MS = 60_000;

export function formatElapsedTime(epochMs: number, nowEpochMs = Date.now()): string {
  if (nowEpochMs - epochMs < MINUTE_MS) return 'just now';
  return formatDistanceStrict(epochMs, nowEpochMs, { addSuffix: true, roundingMethod: 'floor' });
}
