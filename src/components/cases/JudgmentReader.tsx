import type { JudgmentParagraph } from '@contracts/cases';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnchoredList } from '@/components/reader/AnchoredList';
import { FindBar } from '@/components/reader/FindBar';
import { ReadingSettingsSheet } from '@/components/reader/ReadingSettingsSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useJudgmentWindow } from '@/hooks/cases/useJudgmentWindow';
import { useFind } from '@/hooks/reader/useFind';
import type { CaseRecord } from '@/lib/cases/caseRecords';
import { buildJudgmentRows, findJudgmentMatches, type LineRange } from '@/lib/cases/judgments';
import { createFindMatcher } from '@/lib/reader/rowMatches';
import { sizes, spacing } from '@/theme';

import { JudgmentRowView } from './JudgmentRowView';
import { LaterHistoryNotice } from './LaterHistoryNotice';

type Props = { record: CaseRecord; paragraphs: JudgmentParagraph[]; passage: LineRange | null };

export function JudgmentReader({ record, paragraphs, passage }: Props) {
  const { height: windowHeight } = useWindowDimensions();
  const [viewportHeight, setViewportHeight] = useState(windowHeight);
  const [isTextSizeOpen, setIsTextSizeOpen] = useState(false);
  const rows = buildJudgmentRows(paragraphs, passage);
  const passageIndex = rows.findIndex((row) => row.type === 'paragraph' && row.isInPassage);
  const { jumpId, topIndex, offsetRatio, mountedRows, jumpToRow, extendWindow, reportTopRow } =
    useJudgmentWindow(rows, Math.max(0, passageIndex));

  const find = useFind({
    queryKey: ['library', 'cases', 'find', record.id],
    findMatches: async (query) => findJudgmentMatches(rows, query),
    isAtOrAfterViewport: ({ rowIndex }) => rowIndex >= topIndex,
    onShowMatch: (match) => jumpToRow(match.rowIndex, match.offsetRatio),
  });
  const matchPhrases = createFindMatcher(find.query);
  const progressPercent = Math.round((100 * topIndex) / (rows.length - 1));

  return (
    <ScreenFrame>
      {find.isOpen ? (
        <FindBar find={find} label="Find in judgment" />
      ) : (
        <StackHeader title={record.title} subtitle={`Full judgment · ${progressPercent}%`}>
          <IconButton icon="search-outline" label="Find" onPress={find.openFind} />
          <IconButton
            icon="text-outline"
            label="Text size"
            onPress={() => setIsTextSizeOpen(true)}
          />
        </StackHeader>
      )}
      <View style={styles.notices}>
        <LaterHistoryNotice record={record} />
        {record.dissentingJudges.length > 0 && (
          <Notice
            isPinned
            tone="neutral"
            message={`${record.dissentingJudges.join(' and ')} dissented. Check whose opinion you are reading.`}
          />
        )}
      </View>
      <View
        style={styles.body}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      >
        <AnchoredList
          key={jumpId}
          rows={mountedRows}
          viewportHeight={viewportHeight}
          openingOffsetRatio={offsetRatio}
          onTopRowChange={reportTopRow}
          onEdgeReached={extendWindow}
          renderRow={(row) => (
            <JudgmentRowView
              record={record}
              row={row}
              matchPhrases={matchPhrases}
              activeMatchStart={
                find.activeMatch?.rowIndex === row.index ? find.activeMatch.start : undefined
              }
            />
          )}
        />
      </View>
      <ReadingSettingsSheet isOpen={isTextSizeOpen} onClose={() => setIsTextSizeOpen(false)} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.xs },
  body: { flex: 1 },
});
