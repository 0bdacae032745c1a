import { Badge } from '@/components/ui/Badge';
import { calculatePercentage, type Score } from '@/lib/study/attempt';

import { getScoreTone } from './scoreTone';

type Props = { score: Score };

export function ScoreBadge({ score }: Props) {
  return <Badge label={`${calculatePercentage(score)}%`} tone={getScoreTone(score)} />;
}
