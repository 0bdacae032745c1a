import { COURT_TYPES, JURISDICTIONS } from '@contracts/jurisdictions';
import { useState } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { FilterPill } from '@/components/ui/FilterPill';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { PillRow } from '@/components/ui/PillRow';
import { QueryView } from '@/components/ui/QueryView';
import { VirtualList } from '@/components/ui/VirtualList';
import { useCourtRulesQuery, useRuleCountsQuery } from '@/hooks/library/useLibraryQueries';
import { formatCount } from '@/lib/format/numbers';
import { groupRows } from '@/lib/library/groupRows';
import type { CourtRuleFilter } from '@/lib/library/instrumentLists';
import { COURT_TYPE_LABELS, formatJurisdiction } from '@/lib/library/labels';

import { InstrumentRow } from './InstrumentRow';

const NO_FILTER: CourtRuleFilter = { jurisdiction: null, courtType: null };
const COURT_TYPE_OPTIONS = COURT_TYPES.map((value) => ({ value, label: COURT_TYPE_LABELS[value] }));

export function CourtRuleList() {
  const [filter, setFilter] = useState(NO_FILTER);
  const rulesQuery = useCourtRulesQuery(filter);
  const ruleCounts = useRuleCountsQuery().data;

  const jurisdictionOptions = JURISDICTIONS.map((value) => {
    const ruleCount = ruleCounts?.[value];
    const description = ruleCount
      ? formatCount(ruleCount, 'set of rules', 'sets of rules')
      : 'None held';
    return { value, label: formatJurisdiction(value), description: ruleCounts && description };
  });

  return (
    <>
      <PillRow>
        <FilterPill
          label="Jurisdiction"
          clearLabel="All jurisdictions"
          options={jurisdictionOptions}
          value={filter.jurisdiction}
          onChange={(jurisdiction) => setFilter({ ...filter, jurisdiction })}
        />
        <FilterPill
          label="Court"
          clearLabel="All courts"
          options={COURT_TYPE_OPTIONS}
          value={filter.courtType}
          onChange={(courtType) => setFilter({ ...filter, courtType })}
        />
      </PillRow>
      <QueryView query={rulesQuery}>
        {(rules) => (
          <VirtualList
            key={JSON.stringify(filter)}
            data={groupRows(rules, (rule) => formatJurisdiction(rule.jurisdiction ?? 'Federal'))}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={({ item: row }) =>
              row.type === 'header' ? (
                <GroupTitle title={row.title} />
              ) : (
                <InstrumentRow document={row.item} isFirst={row.isFirst} isLast={row.isLast} />
              )
            }
            ListEmptyComponent={
              <EmptyState
                icon="business-outline"
                title="We don’t hold these rules"
                message={`This library has no rules for ${describeFilter(filter)}. Ask the court’s registry: another court’s rules are no substitute.`}
                action={{ label: 'Show all rules', onPress: () => setFilter(NO_FILTER) }}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}

function describeFilter({ jurisdiction, courtType }: CourtRuleFilter): string {
  const parts = [
    jurisdiction && formatJurisdiction(jurisdiction),
    courtType && COURT_TYPE_LABELS[courtType],
  ];
  return parts.filter(Boolean).join(', ') || 'any court';
}
