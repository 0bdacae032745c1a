import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Typography } from '@/components/ui/Typography';
import { useSearchTermsQuery } from '@/hooks/assistant/useAssistantQueries';
import { buildSearchHref } from '@/lib/search/filters';
import { NO_FILTERS } from '@/lib/search/types';
import { spacing } from '@/theme';

type Props = { question: string };

export function NoAnswer({ question }: Props) {
  const searchTerms = useSearchTermsQuery(question).data ?? [];
  return (
    <Card>
      <Typography variant="title" role="heading">
        No supported answer found
      </Typography>
      <Typography color="textSecondary">
        Nothing in the library matches well enough. Ask in fewer or different words
        {searchTerms.length > 0 ? ', or search for:' : '.'}
      </Typography>
      <View style={styles.terms}>
        {searchTerms.map((query) => (
          <Pill
            key={query}
            label={query}
            icon="search-outline"
            onPress={() =>
              router.push(buildSearchHref({ query, isExactPhrase: false, filters: NO_FILTERS }))
            }
          />
        ))}
      </View>
      <Typography variant="caption" color="textSecondary">
        This is not legal advice. The law may still cover your question.
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  terms: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
