import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { Typography } from '@/components/ui/Typography';
import { useLibraryState } from '@/context/LibraryContext';
import { spacing } from '@/theme';

import { ContentUpdatePanel } from './ContentUpdatePanel';

export function ContentSettings() {
  const libraryState = useLibraryState();
  if (libraryState.status !== 'ready') return null;
  return (
    <View>
      <GroupTitle title="Content" />
      <Card style={styles.card}>
        <View style={styles.version}>
          <Typography variant="bodyMedium">Content version</Typography>
          <Typography variant="bodyStrong" color="primary">
            Edition {libraryState.version}
          </Typography>
        </View>
        <ContentUpdatePanel />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  version: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
