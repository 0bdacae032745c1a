import { CounselForm } from '@/components/drafts/CounselForm';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCounselDetails } from '@/hooks/drafts/useDraftQueries';

export default function CounselRoute() {
  return (
    <ScreenFrame>
      <StackHeader title="Counsel’s details" />
      <QueryView query={useCounselDetails()}>
        {(details) => <CounselForm details={details} />}
      </QueryView>
    </ScreenFrame>
  );
}
