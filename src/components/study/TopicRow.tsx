import { router } from 'expo-router';

import { ListRow, type RowEdges } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { formatCount } from '@/lib/format/numbers';
import { buildReaderHref } from '@/lib/library/readerLocation';
import type { TopicProgress } from '@/lib/study/statistics';

import { ScoreBadge } from './ScoreBadge';

type Props = RowEdges & TopicProgress;

export function TopicRow({ topic, score, isFirst, isLast }: Props) {
  const isStarted = score.questionCount > 0;
  const questionCountLabel = formatCount(topic.questionCount, 'question');
  return (
    <ListRow
      title={topic.title}
      subtitle={
        isStarted ? `${score.questionCount} of ${questionCountLabel} answered` : questionCountLabel
      }
      badge={isStarted && <ScoreBadge score={score} />}
      hasChevron
      isFirst={isFirst}
      isLast={isLast}
      onPress={() => router.push(buildReaderHref({ documentId: topic.id }))}
    >
      <Typography variant="caption">{topic.summary}</Typography>
    </ListRow>
  );
}
