import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

export function formatElapsedTime(epochMs: number, nowEpochMs = Date.now()): string {
  if (nowEpochMs - epochMs < millisecondsInMinute) return 'just now';
  return formatDistanceStrict(epochMs, nowEpochMs, { addSuffix: true, roundingMethod: 'floor' });
}
