import { PremiumGate } from '@/components/premium/PremiumGate';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';

export default function AssistantRoute() {
  return (
    <ScreenFrame>
      <StackHeader title="Assistant" subtitle="Answers from the library, offline" />
      <PremiumGate>{null}</PremiumGate>
    </ScreenFrame>
  );
}
