import { useLocalSearchParams } from 'expo-router';

import { CauseList } from '@/components/diary/CauseList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { dateSchema } from '@/lib/diary/forms';

export default function CauseListRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return (
    <ScreenFrame>
      <StackHeader title="Cause list" subtitle="The PDF leaves out your notes" />
      <CauseList initialDate={dateSchema.safeParse(date).data} />
    </ScreenFrame>
  );
}
