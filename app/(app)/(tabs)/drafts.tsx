import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MyDraftList } from '@/components/drafts/MyDraftList';
import { TemplateList } from '@/components/drafts/TemplateList';
import { Pill } from '@/components/ui/Pill';
import { PillGroup } from '@/components/ui/PillGroup';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SearchField } from '@/components/ui/SearchField';
import { TabHeader } from '@/components/ui/TabHeader';
import { sizes, spacing } from '@/theme';

const VIEWS = [
  { value: 'templates', label: 'Templates' },
  { value: 'saved', label: 'My drafts' },
];

export default function DraftsRoute() {
  const isSavedView = useLocalSearchParams<{ view?: string }>().view === 'saved';
  const [searchText, setSearchText] = useState('');
  const listProps = { searchText, onClearSearch: () => setSearchText('') };

  function showView(view: string) {
    setSearchText('');
    router.setParams({ view });
  }

  return (
    <ScreenFrame hasBottomBar>
      <TabHeader title="Drafts">
        <Pill
          icon="person-outline"
          label="Counsel"
          onPress={() => router.push('/drafts/counsel')}
        />
      </TabHeader>
      <PillGroup
        isScrollable
        label="Drafts view"
        options={VIEWS}
        value={isSavedView ? 'saved' : 'templates'}
        onChange={showView}
      />
      <SearchField
        label={isSavedView ? 'Search my drafts' : 'Search templates'}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      {isSavedView ? (
        <MyDraftList {...listProps} onShowTemplates={() => showView('templates')} />
      ) : (
        <TemplateList {...listProps} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: sizes.screenMargin, marginTop: spacing.xs, marginBottom: spacing.sm },
});
