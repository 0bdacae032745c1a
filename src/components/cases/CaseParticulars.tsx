import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DocumentTitle } from '@/components/reader/DocumentTitle';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import type { CaseRecord } from '@/lib/cases/caseRecords';
import { formatDecisionDate, getTreatmentTone, OUTCOME_LABELS } from '@/lib/cases/labels';
import { COURT_TYPE_LABELS } from '@/lib/library/labels';
import { spacing } from '@/theme';

/** Below this screen width, in points at 100% text, each value sits under its label. */
const MINIMUM_TWO_COLUMN_WIDTH = 350;

type Props = { record: CaseRecord };

/** The name and caption of a case. A missing value omits its row, except for the citation. */
export function CaseParticulars({ record }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale >= MINIMUM_TWO_COLUMN_WIDTH;
  const subtitle = `${COURT_TYPE_LABELS[record.court]} · ${formatDecisionDate(record)}`;
  const valuesByLabel = {
    Outcome: OUTCOME_LABELS[record.outcome],
    'Appeal no.': record.appealNumber,
    Reported: record.citations.join('\n') || 'Our source gives no citation',
    Coram: record.panel.join(', '),
    Lead: record.leadJudge,
    Dissenting: record.dissentingJudges.join(', '),
  };
  return (
    <>
      <DocumentTitle document={{ ...record, subtitle }} />
      {record.laterTreatment && record.laterNote ? (
        <Card>
          <Typography
            variant="overline"
            role="heading"
            color={getTreatmentTone(record.laterTreatment)}
          >
            Later history
          </Typography>
          <Typography selectable>{record.laterNote}</Typography>
        </Card>
      ) : null}
      <Card style={styles.card}>
        {Object.entries(valuesByLabel).map(([label, value]) =>
          value ? (
            <View key={label} style={hasTwoColumns && styles.row}>
              <Typography
                variant="caption"
                color="textSecondary"
                style={hasTwoColumns && styles.label}
              >
                {label}
              </Typography>
              <Typography selectable variant="captionStrong" style={hasTwoColumns && styles.value}>
                {value}
              </Typography>
            </View>
          ) : null,
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  label: { width: '27%' },
  value: { flex: 1 },
});
