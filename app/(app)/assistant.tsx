import { StyleSheet, View } from 'react-native';

import { Conversation } from '@/components/assistant/Conversation';
import { PremiumGate } from '@/components/premium/PremiumGate';
import { Badge } from '@/components/ui/Badge';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { spacing } from '@/theme';

export default function AssistantRoute() {
  return (
    <ScreenFrame>
      <StackHeader title="Assistant" subtitle="From the library, offline">
        <View style={styles.badge}>
          <Badge label="Premium" tone="warning" />
        </View>
      </StackHeader>
      <PremiumGate>
        <Conversation />
      </PremiumGate>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  badge: { paddingRight: spacing.sm },
});
