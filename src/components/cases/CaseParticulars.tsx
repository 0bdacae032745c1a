import { StyleSheet, View } from 'react-native';

import { DocumentTitle } from '@/components/reader/DocumentTitle';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import type { CaseRecord } from '@/lib/cases/caseRecords';
import { formatDecisionDate, getTreatmentTone, OUTCOME_LABELS } from '@/lib/cases/labels';
import { COURT_TYPE_LABELS } from '@/lib/library/labels';
import { spacing } from '@/theme';

const LABEL_WIDTH = 84;
/** A value moves below its label when less than this width remains. */
const VALUE_WIDTH = 160;

type Props = { record: CaseRecord };

/** The name and caption of a case. A row is omitted when the source does not give it. */
export function CaseParticulars({ record }: Props) {
  const subtitle = `${COURT_TYPE_LABELS[record.court]} · ${formatDecisionDate(record)}`;
  const valuesByLabel = {
    Outcome: OUTCOME_LABELS[record.outcome],
    'Appeal no.': record.appealNumber,
    Reported: record.citations.join('\n'),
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
            <View key={label} style={styles.row}>
              <Typography variant="caption" color="textSecondary" style={styles.label}>
                {label}
              </Typography>
              <Typography selectable variant="captionStrong" style={styles.value}>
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
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { minWidth: LABEL_WIDTH },
  value: { flexGrow: 1, flexBasis: VALUE_WIDTH },
});
