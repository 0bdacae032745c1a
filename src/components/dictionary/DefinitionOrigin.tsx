import type { Section } from '@contracts/library';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import { useDefinitionSourceQuery } from '@/hooks/dictionary/useDictionaryQueries';
import { isWrittenDefinition } from '@/lib/dictionary/terms';
import { buildReaderHref } from '@/lib/library/readerLocation';
import { spacing } from '@/theme';

type Props = { section: Section };

/** Says whose words a definition is, and links a statutory one to its provision. */
export function DefinitionOrigin({ section }: Props) {
  const source = useDefinitionSourceQuery(section.id).data;
  return (
    <View style={styles.origin}>
      {isWrittenDefinition(section.id) && (
        <Badge label="Model-written, not an authority" tone="neutral" />
      )}
      {source && (
        <ListRow
          isFirst
          isLast
          hasChevron
          icon="book-outline"
          title={`${source.label}, ${section.label}`}
          subtitle={source.statusSummary}
          onPress={() => router.push(buildReaderHref(source))}
        >
          {source.scope ? <Typography variant="caption">“{source.scope}”</Typography> : null}
        </ListRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  origin: { paddingTop: spacing.sm },
});
