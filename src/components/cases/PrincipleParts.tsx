import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { SectionPartProps } from '@/components/reader/documentParts/types';
import { Button } from '@/components/ui/Button';
import { useCaseQuery, usePrincipleSourceQuery } from '@/hooks/cases/useCaseQueries';
import { buildJudgmentHref, buildTopicHref } from '@/lib/cases/caseRoutes';
import { spacing } from '@/theme';

import { StandingBadges } from './StandingBadges';

export function PrincipleIntro({ document, section }: SectionPartProps) {
  return (
    section.kind === 'principle' && <StandingBadges caseId={document.id} sectionId={section.id} />
  );
}

export function PrincipleActions({ document, section }: SectionPartProps) {
  const source = usePrincipleSourceQuery(section.id).data;
  const hasJudgment = useCaseQuery(document.id).data?.judgmentAvailability === 'held';
  if (!source) return null;
  return (
    <View style={styles.actions}>
      {hasJudgment && (
        <Button
          variant="text"
          icon="document-text-outline"
          label="Read in judgment"
          onPress={() => router.push(buildJudgmentHref(document.id, source))}
        />
      )}
      <Button
        variant="text"
        icon="bulb-outline"
        label="More on this topic"
        onPress={() => router.push(buildTopicHref(source.topicId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
});
