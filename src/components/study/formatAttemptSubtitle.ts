import { formatWallClockDate, getNigerianDate } from '@/lib/format/wallClock';
import { type AttemptHeader, QUIZ_MODES } from '@/lib/study/attempt';

/** Returns "Exam · 05/03/2027". */
export function formatAttemptSubtitle({ mode, startedAt, finishedAt }: AttemptHeader): string {
  const date = formatWallClockDate(getNigerianDate(finishedAt ?? startedAt));
  return `${QUIZ_MODES[mode].label} · ${date}`;
}
