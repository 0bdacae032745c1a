import { View } from 'react-native';

import { MarkedText } from '@/components/reader/MarkedText';
import { VerifyFooter } from '@/components/reader/VerifyFooter';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import type { CaseRecord } from '@/lib/cases/caseRecords';
import { type JudgmentRow, OPINION_HEADING_PATTERN } from '@/lib/cases/judgments';
import type { PhraseMatcher } from '@/lib/search/matchRanges';
import { createThemedStyles, fonts, sizes, spacing } from '@/theme';

import { CaseParticulars } from './CaseParticulars';

const MAXIMUM_HEADING_LENGTH = 120;

type Props = {
  record: CaseRecord;
  row: JudgmentRow;
  matchPhrases: PhraseMatcher;
  activeMatchStart: number | undefined;
};

export function JudgmentRowView({ record, row, matchPhrases, activeMatchStart }: Props) {
  const styles = useStyles();
  const { fontScale } = useSettings().settings;

  if (row.type !== 'paragraph') {
    const source = record.publisher === null ? '' : ` from ${record.publisher}`;
    return (
      <View style={[styles.row, styles.spaciousRow]}>
        {row.type === 'title' ? (
          <CaseParticulars record={record} />
        ) : (
          <VerifyFooter
            message={`This is an unofficial copy${source}, and may have typing errors. Check a certified copy or a law report before you quote it.`}
          />
        )}
      </View>
    );
  }

  const isHeading =
    row.text.length <= MAXIMUM_HEADING_LENGTH && OPINION_HEADING_PATTERN.test(row.text);
  return (
    <View
      testID={row.isInPassage ? 'judgment-passage' : undefined}
      style={[styles.row, row.isInPassage && styles.passageRow]}
    >
      <Typography
        selectable
        variant="law"
        scale={fontScale}
        role={isHeading ? 'heading' : undefined}
        style={isHeading && styles.heading}
      >
        <MarkedText
          text={row.text}
          matches={matchPhrases(row.text)}
          activeMatchStart={activeMatchStart}
        />
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
  spaciousRow: { gap: spacing.md, paddingVertical: spacing.lg },
  passageRow: { backgroundColor: colors.primaryContainer },
  heading: { paddingTop: spacing.md, fontFamily: fonts.serifSemiBold },
}));
