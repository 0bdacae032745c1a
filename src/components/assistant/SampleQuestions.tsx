import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';

const SAMPLE_QUESTIONS = [
  'Can the police arrest my brother in my place?',
  'How much notice must my landlord give me in Lagos?',
  'Can I be sacked while on maternity leave?',
  'Is a bounced cheque a crime?',
];

type Props = { onAsk: (question: string) => void };

export function SampleQuestions({ onAsk }: Props) {
  return (
    <View>
      <EmptyState
        icon="chatbubble-ellipses-outline"
        title="Ask in your own words"
        message="Answers quote the library and cite every passage. Your questions stay on this phone."
      />
      {SAMPLE_QUESTIONS.map((question, index) => (
        <ListRow
          key={question}
          {...getRowEdges(index, SAMPLE_QUESTIONS.length)}
          hasChevron
          onPress={() => onAsk(question)}
        >
          <Typography variant="bodyMedium">{question}</Typography>
        </ListRow>
      ))}
    </View>
  );
}
