import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import type { DigestItem } from '@/lib/digest/digestItems';
import { buildReaderHref } from '@/lib/library/readerLocation';
import { spacing } from '@/theme';

const RELATIVE_DAY_LABELS = ['Today', 'Yesterday'];

type Props = { days: { date: string; item: DigestItem }[] };

export function DigestList({ days }: Props) {
  const { fontScale } = useSettings().settings;
  if (days.length === 0) {
    return (
      <EmptyState
        icon="bulb-outline"
        title="No digest yet"
        message="This edition of the library has nothing to draw one from."
        action={{ label: 'Open the library', onPress: () => router.navigate('/library') }}
      />
    );
  }
  return (
    <ScrollContent>
      {days.map(({ date, item }, index) => (
        <Card key={date} onPress={() => router.push(buildReaderHref(item))} style={styles.card}>
          <Typography variant="overline" color="primary">
            {RELATIVE_DAY_LABELS[index] ?? format(parseISO(date), 'EEEE, d MMMM')}
          </Typography>
          <Typography variant="excerpt" scale={fontScale}>
            {item.text}
          </Typography>
          <Typography variant="caption" color="textSecondary">
            {item.source}
          </Typography>
        </Card>
      ))}
      <Notice
        tone="neutral"
        message="Principles and definitions are model-written. Only words in quotation marks are the law’s own."
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
