import type { SubjectId } from '@contracts/questions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterPill } from '@/components/ui/FilterPill';
import { Typography } from '@/components/ui/Typography';
import { sizes, spacing } from '@/theme';

import { SUBJECT_OPTIONS } from './subjectOptions';
import { TopicList } from './TopicList';

export function NoteList() {
  const [subject, setSubject] = useState<SubjectId | null>(null);
  return (
    <>
      <View style={styles.filters}>
        <FilterPill
          label="Subject"
          clearLabel="All subjects"
          options={SUBJECT_OPTIONS}
          value={subject}
          onChange={setSubject}
        />
        <Typography variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
          Model-written notes
        </Typography>
      </View>
      <TopicList subject={subject} />
    </>
  );
}

const styles = StyleSheet.create({
  filters: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
  },
});
