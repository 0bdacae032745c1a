import { CoverageDetails } from '@/components/library/CoverageDetails';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useCoverageQuery } from '@/hooks/library/useLibraryQueries';

export default function CoverageRoute() {
  const coverageQuery = useCoverageQuery();
  return (
    <ScreenFrame>
      <StackHeader title="What’s in this library" />
      <QueryView query={coverageQuery}>{(coverage) => <CoverageDetails {...coverage} />}</QueryView>
    </ScreenFrame>
  );
}
