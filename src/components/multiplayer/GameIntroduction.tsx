import { MAXIMUM_PLAYER_COUNT, MINIMUM_PLAYER_COUNT, ROOM_QUESTION_COUNT } from '@contracts/rooms';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';

import { FeaturePanel } from './FeaturePanel';

const RULES = [
  { icon: 'people-outline', label: `${MINIMUM_PLAYER_COUNT}–${MAXIMUM_PLAYER_COUNT} players` },
  { icon: 'help-circle-outline', label: `${ROOM_QUESTION_COUNT} questions` },
  { icon: 'timer-outline', label: '20 s each' },
] as const;

export function GameIntroduction() {
  return (
    <FeaturePanel>
      <View style={styles.heading}>
        <Icon name="trophy" size={24} color="digestAccent" />
        <Typography variant="groupTitle" scale={1.15} color="onDigest" style={styles.title}>
          Challenge your class
        </Typography>
      </View>
      <Typography color="onDigestSecondary">
        Everyone gets the same question at once. A right answer earns 500 to 1,000 points: the
        faster, the more.
      </Typography>
      <View style={styles.rules}>
        {RULES.map(({ icon, label }) => (
          <View key={label} style={styles.rule}>
            <Icon name={icon} size={16} color="digestAccent" />
            <Typography variant="captionStrong" color="onDigest">
              {label}
            </Typography>
          </View>
        ))}
      </View>
    </FeaturePanel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  rules: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  rule: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
