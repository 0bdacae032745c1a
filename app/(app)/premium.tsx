import { PremiumOffer } from '@/components/premium/PremiumOffer';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { usePremiumStatusQuery } from '@/hooks/premium/usePremium';

export default function PremiumRoute() {
  const statusQuery = usePremiumStatusQuery();
  return (
    <ScreenFrame>
      <StackHeader title="Premium" />
      <QueryView query={statusQuery}>{(status) => <PremiumOffer status={status} />}</QueryView>
    </ScreenFrame>
  );
}
