import { StyleSheet, View } from 'react-native';

import { StandingBadges } from '@/components/cases/StandingBadges';
import { StatusBadge } from '@/components/library/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import type { Passage } from '@/lib/assistant/answerQuestion';
import { getStateLabel } from '@/lib/assistant/describePassage';
import { spacing } from '@/theme';

type Props = { passage: Passage };

/** What limits a passage's authority: its State, its status, or that it summarises a case. */
export function PassageBadges({ passage: { document, section } }: Props) {
  const stateLabel = getStateLabel(document);
  return (
    <View style={styles.badges}>
      {stateLabel && <Badge label={`${stateLabel} only`} />}
      {document.status !== 'unverified' && <StatusBadge status={document.status} />}
      {document.type === 'case' && (
        <>
          <Badge label="Model-written case summary" tone="neutral" />
          <StandingBadges caseId={document.id} sectionId={section.id} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
