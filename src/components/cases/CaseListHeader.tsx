import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import type { FilteredCases } from '@/lib/cases/filterCases';
import { formatCount } from '@/lib/format/numbers';
import { describeGap } from '@/lib/references/describeGap';
import { spacing } from '@/theme';

import { ListCaption } from './ListCaption';

type Props = FilteredCases;

/** Counts the listed cases, or says why they are not the case that the user typed. */
export function CaseListHeader({ cases, gap }: Props) {
  if (cases.length === 0) return null;
  const countText = formatCount(cases.length, 'case');
  if (gap === undefined) return <ListCaption text={`${countText}, newest first`} />;
  if (gap.kind === 'case') {
    return <ListCaption text={`No exact match. ${countText} with a similar name:`} />;
  }
  const { title, message } = describeGap(gap);
  return (
    <View style={styles.notice}>
      <Notice isPinned icon="alert-circle-outline" message={`${title}. ${message}`} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: spacing.sm } });
