import { SUBJECTS } from '@contracts/questions';

import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { calculatePercentage } from '@/lib/study/attempt';
import type { SubjectTrend } from '@/lib/study/statistics';

import { ScoreRow } from './ScoreRow';
import { TrendChart } from './TrendChart';

type Props = { trend: SubjectTrend };

/** A single score has no trend, so it is shown as a bar. */
export function TrendCard({ trend }: Props) {
  const { title } = SUBJECTS[trend.subject];
  const percentages = trend.scores.map(calculatePercentage);
  if (percentages.length === 1) {
    return <ScoreRow isFirst isLast title={title} score={trend} context="1 attempt" />;
  }
  return (
    <Card>
      <Typography variant="bodyStrong" role="heading">
        {title}
      </Typography>
      <Typography variant="caption" color="textSecondary">
        Latest {percentages.at(-1)}% · {calculatePercentage(trend)}% over {percentages.length}{' '}
        attempts
      </Typography>
      <TrendChart percentages={percentages} />
    </Card>
  );
}
