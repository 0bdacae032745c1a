import type { Question } from '@contracts/questions';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { StandingBadges } from '@/components/cases/StandingBadges';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { buildReaderHref, parseContentLink } from '@/lib/library/readerLocation';
import { spacing } from '@/theme';

import { getOptionLetter } from './optionLetters';

type Props = { question: Pick<Question, 'correctIndex' | 'explanation' | 'authorities'> };

/** Why the correct option is correct. Each authority opens in the Reader. */
export function Explanation({ question: { correctIndex, explanation, authorities } }: Props) {
  const { fontScale } = useSettings().settings;
  return (
    <Card>
      <View style={styles.header}>
        <Typography variant="bodyStrong" role="heading">
          Why {getOptionLetter(correctIndex)}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          Model-written
        </Typography>
      </View>
      <Typography selectable scale={fontScale}>
        {explanation}
      </Typography>
      <View style={styles.authorities}>
        {authorities.map((authority, index) => (
          <AuthorityLink key={index} {...authority} />
        ))}
      </View>
    </Card>
  );
}

function AuthorityLink({ link, label }: Question['authorities'][number]) {
  const location = parseContentLink(link);
  return (
    <Touchable
      role="link"
      onPress={() => router.push(buildReaderHref(location))}
      style={styles.authority}
    >
      <Icon name="book-outline" size={18} color="primary" />
      <View style={styles.label}>
        <Typography variant="captionStrong" color="primary">
          {label}
        </Typography>
        <StandingBadges caseId={location.documentId} sectionId={location.sectionId} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  authorities: { marginBottom: -spacing.sm },
  authority: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1, paddingVertical: spacing.sm },
});
