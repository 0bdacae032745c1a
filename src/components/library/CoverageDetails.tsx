import { type Jurisdiction, JURISDICTIONS } from '@contracts/jurisdictions';
import { StyleSheet, View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Typography } from '@/components/ui/Typography';
import { formatCount } from '@/lib/format/numbers';
import type { LibraryCounts, TextSource } from '@/lib/library/coverage';
import { formatJurisdiction } from '@/lib/library/labels';
import { spacing } from '@/theme';

type Props = {
  counts: LibraryCounts;
  ruleCounts: Partial<Record<Jurisdiction, number>>;
  sources: TextSource[];
};
type CountRow = { title: string; subtitle?: string; count: number };

export function CoverageDetails({ counts, ruleCounts, sources }: Props) {
  const contentRows: CountRow[] = [
    {
      title: 'Acts and other statutes',
      subtitle: `With the Constitution. ${counts.repealedActCount} are marked repealed.`,
      count: counts.actWithTextCount,
    },
    {
      title: 'Acts listed without their text',
      subtitle: 'Each links to its official source.',
      count: counts.actCount - counts.actWithTextCount,
    },
    { title: 'Sets of rules', count: counts.courtRuleCount },
    {
      title: 'Case summaries',
      subtitle: 'Model-written from the judgments.',
      count: counts.caseCount,
    },
    {
      title: 'Full judgments',
      subtitle: 'From commercial reporters’ editions.',
      count: counts.judgmentCount,
    },
    {
      title: 'Principles',
      subtitle: 'Model-written from the judgments.',
      count: counts.principleCount,
    },
    { title: 'Study notes', subtitle: 'Model-written.', count: counts.noteCount },
    {
      title: 'Dictionary terms',
      subtitle: 'Model-written, or defined by an Act.',
      count: counts.termCount,
    },
    {
      title: 'Practice questions',
      subtitle: 'Model-written. None is a past question.',
      count: counts.questionCount,
    },
    { title: 'Draft templates', subtitle: 'Model-written.', count: counts.templateCount },
  ];
  const ruleRows = JURISDICTIONS.flatMap((jurisdiction) => {
    const count = ruleCounts[jurisdiction];
    return count ? [{ title: formatJurisdiction(jurisdiction), count }] : [];
  });
  const jurisdictionsWithoutRules = JURISDICTIONS.filter(
    (jurisdiction) => !ruleCounts[jurisdiction],
  );
  const sourceRows = sources.map(({ name, licence, instrumentCount }) => ({
    title: name,
    subtitle: licence ? `Licence: ${licence}` : 'No licence stated',
    count: instrumentCount,
  }));

  return (
    <ScrollContent>
      <Notice message="No text here has been compared with the Gazette, so nothing is marked “in force”. “Unverified” means that we found no repeal or amendment, not that there is none." />
      <CountGroup title="Content" rows={contentRows} />
      <CountGroup title="Rules by jurisdiction" rows={ruleRows} />
      <Typography variant="caption" color="textSecondary">
        We hold no rules for {formatCount(jurisdictionsWithoutRules.length, 'jurisdiction')}:{' '}
        {jurisdictionsWithoutRules.join(', ')}.
      </Typography>
      <CountGroup title="Sources and credits" rows={sourceRows} />
      <Typography variant="caption" color="textSecondary">
        The legislation comes from unofficial public copies, which we have reformatted. Many follow
        the Laws of the Federation 2004, which state the law at 31 December 2002.
      </Typography>
      <Typography variant="caption" color="textSecondary">
        The judgments are the courts’ words, but our copies come from commercial reporters’
        editions, not from the courts. No lawyer has reviewed the model-written content.
      </Typography>
    </ScrollContent>
  );
}

function CountGroup({ title, rows }: { title: string; rows: CountRow[] }) {
  return (
    <View>
      <GroupTitle title={title} />
      {rows.map(({ count, ...row }, index) => (
        <ListRow
          key={`${row.title} ${row.subtitle}`}
          {...row}
          {...getRowEdges(index, rows.length)}
          trailing={
            <Typography variant="title" color="primary" style={styles.count}>
              {count.toLocaleString('en-GB')}
            </Typography>
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { paddingRight: spacing.md },
});
