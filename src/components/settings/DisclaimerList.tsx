import { View } from 'react-native';

import { getRowEdges, ListRow } from '@/components/ui/ListRow';

const STATEMENTS = [
  {
    icon: 'business-outline',
    title: 'Coram is independent',
    subtitle: 'It has no affiliation with any government, court, bar association or law school.',
  },
  {
    icon: 'hand-left-outline',
    title: 'Nothing here is legal advice',
    subtitle:
      'Summaries, notes, questions and templates are written by an AI model. No lawyer has reviewed them.',
  },
  {
    icon: 'shield-checkmark-outline',
    title: 'Verify against official sources',
    subtitle:
      'Our copies of the law are unofficial and may be out of date. Check the Gazette or the law report before you rely on them.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Your data stays on your phone',
    subtitle: 'There is no account, and Coram collects no personal data.',
  },
] as const;

export function DisclaimerList() {
  return (
    <View>
      {STATEMENTS.map((statement, index) => (
        <ListRow key={statement.title} {...statement} {...getRowEdges(index, STATEMENTS.length)} />
      ))}
    </View>
  );
}
