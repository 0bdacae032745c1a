import { StyleSheet, View } from 'react-native';

import { DocumentTitle } from '@/components/reader/DocumentTitle';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import type { CaseRecord } from '@/lib/cases/caseRecords';
import { formatDecisionDate, OUTCOME_LABELS } from '@/lib/cases/labels';
import { COURT_TYPE_LABELS } from '@/lib/library/labels';
import { spacing } from '@/theme';

const LABEL_WIDTH = 84;

type Props = { record: CaseRecord };

/** The name and caption of a case. A row is omitted when the source does not give it. */
export function CaseParticulars({ record }: Props) {
  const subtitle = `${COURT_TYPE_LABELS[record.court]} · ${formatDecisionDate(record)}`;
  const valuesByLabel = {
    Outcome: OUTCOME_LABELS[record.outcome],
    'Later history': record.laterNote,
    'Appeal no.': record.appealNumber,
    Reported: record.citations.join('\n'),
    Coram: record.panel.join(', '),
    Lead: record.leadJudge,
    Dissenting: record.dissentingJudges.join(', '),
  };
  return (
    <>
      <DocumentTitle document={{ ...record, subtitle }} />
      <Card style={styles.card}>
        {Object.entries(valuesByLabel).map(([label, value]) =>
          value ? (
            <View key={label} style={styles.row}>
              <Typography variant="caption" color="textSecondary" style={styles.label}>
                {label}
              </Typography>
              <Typography
                selectable
                variant="captionStrong"
                color={value === record.laterNote ? 'error' : 'text'}
                style={styles.value}
              >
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
  label: { minWidth: LABEL_WIDTH },
  value: { flex: 1 },
});
