import { jurisdictionSchema } from '@contracts/jurisdictions';
import { z } from 'zod';

import type { ReferenceAnswer, ReferenceTarget } from '@/lib/references/referenceAnswer';

import { RESULT_TYPES } from './indexLayout';
import type { SearchFilters, SearchRequest } from './types';

const resultTypeSchema = z.enum(RESULT_TYPES);

const yearSchema = z
  .string()
  .trim()
  .regex(/^([12]\d{3})?$/, 'Enter a year such as 2011.')
  .transform((year) => (year === '' ? null : Number(year)));

export const filterFormSchema = z
  .object({
    type: resultTypeSchema.nullable(),
    jurisdiction: jurisdictionSchema.nullable(),
    fromYear: yearSchema,
    toYear: yearSchema,
  })
  .refine(({ fromYear, toYear }) => fromYear === null || toYear === null || fromYear <= toYear, {
    path: ['toYear'],
    message: 'This is before the first year.',
  });
export type FilterFormValues = z.input<typeof filterFormSchema>;

export function convertFiltersToFormValues(filters: SearchFilters): FilterFormValues {
  return {
    ...filters,
    fromYear: String(filters.fromYear ?? ''),
    toYear: String(filters.toYear ?? ''),
  };
}

/** The year range counts as one filter. */
export function countActiveFilters({
  type,
  jurisdiction,
  fromYear,
  toYear,
}: SearchFilters): number {
  return [type, jurisdiction, fromYear ?? toYear].filter((value) => value !== null).length;
}

function passesFilters({ document }: ReferenceTarget, filters: SearchFilters): boolean {
  const { type, jurisdiction, fromYear, toYear } = filters;
  return (
    (type === null || document.type === type) &&
    (jurisdiction === null || document.jurisdiction === jurisdiction) &&
    (fromYear === null || (document.year !== null && document.year >= fromYear)) &&
    (toYear === null || (document.year !== null && document.year <= toYear))
  );
}

/** Keeps the targets that pass `filters`. Returns null when they exclude every target. */
export function filterReferenceAnswer(
  answer: ReferenceAnswer,
  filters: SearchFilters,
): ReferenceAnswer | null {
  const targets = answer.targets.filter((target) => passesFilters(target, filters));
  return targets.length === 0 && answer.targets.length > 0 ? null : { ...answer, targets };
}

/** What the user sets on the Search screen. */
export type SearchInput = Omit<SearchRequest, 'homeState'>;

/** A deep link can carry anything, so an invalid parameter takes its default. */
const routeParametersSchema = z.object({
  query: z.string().catch(''),
  mode: z.literal('phrase').nullable().catch(null),
  type: resultTypeSchema.nullable().catch(null),
  jurisdiction: jurisdictionSchema.nullable().catch(null),
  fromYear: yearSchema.catch(null),
  toYear: yearSchema.catch(null),
});

export function parseSearchParameters(parameters: object): SearchInput {
  const { query, mode, ...filters } = routeParametersSchema.parse(parameters);
  return { query, isExactPhrase: mode === 'phrase', filters };
}

export function buildSearchHref({ query, isExactPhrase, filters }: SearchInput) {
  const parameters = Object.entries({ query, mode: isExactPhrase ? 'phrase' : null, ...filters })
    .filter(([, value]) => value !== null)
    .map(([name, value]) => [name, String(value)] as const);
  return { pathname: '/search', params: Object.fromEntries(parameters) } as const;
}
