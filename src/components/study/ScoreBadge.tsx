import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { calculatePercentage, type Score } from '@/lib/study/attempt';

import { getScoreTone } from './scoreTone';

type Props = { score: Score };

export function ScoreBadge({ score }: Props) {
  // A badge aligns itself to the start, so the wrapper lets a row centre it.
  return (
    <View>
      <Badge label={`${calculatePercentage(score)}%`} tone={getScoreTone(score)} />
    </View>
  );
}
