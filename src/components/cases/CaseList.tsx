import { CASE_COURTS } from '@contracts/cases';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { FilterPill } from '@/components/ui/FilterPill';
import { getRowEdges } from '@/components/ui/ListRow';
import { PillRow } from '@/components/ui/PillRow';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { VirtualList } from '@/components/ui/VirtualList';
import { useCasesQuery, useCaseYearsQuery, useSubjectsQuery } from '@/hooks/cases/useCaseQueries';
import type { CaseFilter } from '@/lib/cases/filterCases';
import { MAXIMUM_TITLE_FILTER_LENGTH } from '@/lib/library/instrumentLists';
import { COURT_TYPE_LABELS } from '@/lib/library/labels';
import { sizes, spacing } from '@/theme';

import { CaseListHeader } from './CaseListHeader';
import { CaseListRow } from './CaseListRow';

const NO_FILTER: CaseFilter = { text: '', court: null, year: null, subjectId: null };
const COURT_OPTIONS = CASE_COURTS.map((value) => ({ value, label: COURT_TYPE_LABELS[value] }));

export function CaseList() {
  const [filter, setFilter] = useState(NO_FILTER);
  const casesQuery = useCasesQuery(filter);
  const years = useCaseYearsQuery().data ?? [];
  const subjects = useSubjectsQuery().data ?? [];
  const hasOnlyText =
    filter.text !== '' && (filter.court ?? filter.year ?? filter.subjectId) === null;

  return (
    <>
      <SearchField
        label="Name, appeal number or citation"
        value={filter.text}
        maxLength={MAXIMUM_TITLE_FILTER_LENGTH}
        onChangeText={(text) => setFilter({ ...filter, text })}
        placeholder="Name or citation"
        style={styles.field}
      />
      <PillRow>
        <FilterPill
          label="Court"
          clearLabel="Both courts"
          options={COURT_OPTIONS}
          value={filter.court}
          onChange={(court) => setFilter({ ...filter, court })}
        />
        <FilterPill
          label="Year"
          clearLabel="All years"
          options={years.map((value) => ({ value, label: String(value) }))}
          value={filter.year}
          onChange={(year) => setFilter({ ...filter, year })}
        />
        <FilterPill
          label="Subject"
          clearLabel="All subjects"
          options={subjects.map(({ id, title }) => ({ value: id, label: title }))}
          value={filter.subjectId}
          onChange={(subjectId) => setFilter({ ...filter, subjectId })}
        />
      </PillRow>
      <QueryView query={casesQuery}>
        {({ cases, gap }) => (
          <VirtualList
            key={JSON.stringify(filter)}
            data={cases}
            keyExtractor={({ id }) => id}
            renderItem={({ item, index }) => (
              <CaseListRow listedCase={item} {...getRowEdges(index, cases.length)} />
            )}
            ListHeaderComponent={<CaseListHeader cases={cases} gap={gap} />}
            ListEmptyComponent={
              <EmptyState
                icon="briefcase-outline"
                title={hasOnlyText ? 'Not in this library' : 'No cases match'}
                message={
                  hasOnlyText
                    ? 'We hold only some reported cases. Check the spelling, or try one party’s name.'
                    : 'No case that we hold fits all of these filters.'
                }
                action={{ label: 'Show all cases', onPress: () => setFilter(NO_FILTER) }}
              />
            }
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { marginVertical: spacing.xs, marginHorizontal: sizes.screenMargin },
});
