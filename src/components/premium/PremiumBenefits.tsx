import { View } from 'react-native';

import { getRowEdges, ListRow } from '@/components/ui/ListRow';

const BENEFITS = [
  {
    icon: 'chatbubble-ellipses-outline',
    title: 'Ask in your own words',
    subtitle: 'The assistant finds the governing provision, with no connection.',
  },
  {
    icon: 'book-outline',
    title: 'Every sentence has its source',
    subtitle: 'Answers come from the library and open at the passage cited.',
  },
  { icon: 'eye-off-outline', title: 'No adverts', subtitle: 'Anywhere in the app.' },
] as const;

export function PremiumBenefits() {
  return (
    <View>
      {BENEFITS.map((benefit, index) => (
        <ListRow key={benefit.title} {...benefit} {...getRowEdges(index, BENEFITS.length)} />
      ))}
    </View>
  );
}
