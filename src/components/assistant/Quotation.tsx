import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ProvisionWarnings } from '@/components/reader/ProvisionWarnings';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import type { Passage } from '@/lib/assistant/answerQuestion';
import { describePassage, getPassageLocation } from '@/lib/assistant/describePassage';
import { buildReaderHref } from '@/lib/library/readerLocation';
import { spacing } from '@/theme';

import { CitationNumber } from './CitationNumber';
import { PassageBadges } from './PassageBadges';
import { QuotedRuns } from './QuotedRuns';

/** All of `passages` have the same words. */
type Props = { passages: [Passage, ...Passage[]] };

/** The citations come first, so that a long extract is read knowing whose words it holds. */
export function Quotation({ passages }: Props) {
  const [{ document, section, extract }] = passages;
  return (
    <View>
      {passages.map((passage) => {
        const { label } = describePassage(passage);
        return (
          <View key={passage.number} style={styles.attribution}>
            <Touchable
              role="link"
              aria-label={`Citation ${passage.number}: ${label}`}
              onPress={() => router.push(buildReaderHref(getPassageLocation(passage)))}
              style={styles.citation}
            >
              <CitationNumber number={passage.number} />
              <Typography variant="captionStrong" color="primary" style={styles.label}>
                {label}
              </Typography>
            </Touchable>
            <PassageBadges passage={passage} />
          </View>
        );
      })}
      <View style={styles.text}>
        {document.status === 'repealed' && (
          <Typography variant="captionStrong" color="error">
            This law has been repealed. It read:
          </Typography>
        )}
        <ProvisionWarnings section={section} />
        <QuotedRuns runs={extract.runs} />
        {extract.earlierRuns.length > 0 && (
          <>
            <Typography variant="captionStrong" color="textSecondary" style={styles.earlierLabel}>
              Earlier in the same provision
            </Typography>
            <QuotedRuns runs={extract.earlierRuns} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.xs, paddingVertical: spacing.xs },
  attribution: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  citation: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  earlierLabel: { marginTop: spacing.sm },
});
