import type { Template } from '@contracts/templates';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { buildReaderHref, parseContentLink } from '@/lib/library/readerLocation';
import { spacing } from '@/theme';

type Props = { template: Template; onNavigate: () => void };

export function TemplateNotes({ template: { guidance, sources }, onNavigate }: Props) {
  function openSource(link: string) {
    onNavigate();
    router.push(buildReaderHref(parseContentLink(link)));
  }

  return (
    <>
      {guidance.map((text) => (
        <View key={text} style={styles.point}>
          <Typography color="primary" aria-hidden>
            •
          </Typography>
          <Typography style={styles.pointText}>{text}</Typography>
        </View>
      ))}
      <Typography variant="overline" color="textSecondary" role="heading">
        This template follows
      </Typography>
      <View>
        {sources.map(({ link, label, heading }, index) => (
          <ListRow
            {...getRowEdges(index, sources.length)}
            key={link}
            title={label}
            subtitle={heading}
            hasChevron
            onPress={() => openSource(link)}
          />
        ))}
      </View>
      <Notice message="This template is model-written and no lawyer has reviewed it. It is not legal advice. Check it against the current law and your registry’s practice." />
    </>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: 'row', gap: spacing.sm },
  pointText: { flex: 1 },
});
