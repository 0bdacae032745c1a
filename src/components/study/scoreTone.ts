import { calculatePercentage, type Score } from '@/lib/study/attempt';
import type { Tone } from '@/theme';

const SUCCESS_PERCENTAGE = 70;
const WARNING_PERCENTAGE = 40;

export function getScoreTone(score: Score): Tone {
  const percentage = calculatePercentage(score);
  if (percentage >= SUCCESS_PERCENTAGE) return 'success';
  return percentage >= WARNING_PERCENTAGE ? 'warning' : 'error';
}
