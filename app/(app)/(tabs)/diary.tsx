import { useState } from 'react';

import { ListView } from '@/components/diary/ListView';
import { MonthView } from '@/components/diary/MonthView';
import { openEntryForm } from '@/components/diary/navigation';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { type Option, PillGroup } from '@/components/ui/PillGroup';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TabHeader } from '@/components/ui/TabHeader';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getNigerianDate } from '@/lib/format/wallClock';

type DiaryView = 'list' | 'month';

const VIEW_OPTIONS: Option<DiaryView>[] = [
  { value: 'list', label: 'List' },
  { value: 'month', label: 'Month' },
];

export default function DiaryRoute() {
  const nowEpochMs = useCurrentTime();
  const [view, setView] = useState<DiaryView>('list');
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const selectedDate = chosenDate ?? getNigerianDate(nowEpochMs);

  return (
    <ScreenFrame hasBottomBar>
      <TabHeader title="Diary">
        <PillGroup label="Diary view" options={VIEW_OPTIONS} value={view} onChange={setView} />
      </TabHeader>
      {view === 'list' ? (
        <ListView nowEpochMs={nowEpochMs} />
      ) : (
        <MonthView nowEpochMs={nowEpochMs} selectedDate={selectedDate} onSelect={setChosenDate} />
      )}
      <FloatingButton
        label="Add date"
        icon="add"
        onPress={() => openEntryForm(view === 'month' ? { date: selectedDate } : {})}
      />
    </ScreenFrame>
  );
}
