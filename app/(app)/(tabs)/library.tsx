import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';

import { CaseList } from '@/components/cases/CaseList';
import { PrincipleBrowser } from '@/components/cases/PrincipleBrowser';
import { TermList } from '@/components/dictionary/TermList';
import { ActList } from '@/components/library/ActList';
import { CourtRuleList } from '@/components/library/CourtRuleList';
import { NoteList } from '@/components/study/NoteList';
import { IconButton } from '@/components/ui/IconButton';
import { PillGroup } from '@/components/ui/PillGroup';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TabHeader } from '@/components/ui/TabHeader';
import { LIBRARY_CATEGORIES, type LibraryCategory } from '@/constants/libraryCategories';

const LISTS_BY_CATEGORY: Record<LibraryCategory, ComponentType> = {
  acts: ActList,
  rules: CourtRuleList,
  cases: CaseList,
  principles: PrincipleBrowser,
  notes: NoteList,
  dictionary: TermList,
};

export default function LibraryRoute() {
  const parameters = useLocalSearchParams<{ category?: string }>();
  const category =
    LIBRARY_CATEGORIES.find(({ value }) => value === parameters.category)?.value ?? 'acts';
  const CategoryList = LISTS_BY_CATEGORY[category];

  return (
    <ScreenFrame hasBottomBar>
      <TabHeader title="Library">
        <IconButton
          icon="information-circle-outline"
          label="What’s in this library"
          onPress={() => router.push('/coverage')}
        />
        <IconButton icon="search-outline" label="Search" onPress={() => router.push('/search')} />
      </TabHeader>
      <PillGroup
        isScrollable
        label="Library section"
        options={LIBRARY_CATEGORIES}
        value={category}
        onChange={(value) => router.setParams({ category: value })}
      />
      <CategoryList />
    </ScreenFrame>
  );
}
