import { DigestList } from '@/components/digest/DigestList';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useDigestQuery } from '@/hooks/digest/useDigestQueries';

export default function DigestRoute() {
  return (
    <ScreenFrame>
      <StackHeader title="Daily digest" subtitle="The past week" />
      <QueryView query={useDigestQuery()}>{(days) => <DigestList days={days} />}</QueryView>
    </ScreenFrame>
  );
}
