import type { Jurisdiction } from '@contracts/jurisdictions';

import type { DirectoryEntry } from './instrumentDirectory';
import {
  filterByCategory,
  filterByEdition,
  isRepealed,
  isRules,
  matchPartialName,
  matchWholeName,
  namesEdition,
  preferEntries,
} from './matchInstruments';
import type { TypedReference } from './parseTypedReference';

export type InstrumentSelection = {
  /** Every edition of every instrument that the name fits. */
  editions: DirectoryEntry[];
  /** The editions that the reference means, most likely first. */
  candidates: DirectoryEntry[];
};

export function namesInstrument({ name }: TypedReference): boolean {
  return name.words.length > 0 || name.chapter !== null;
}

function matchEditions(directory: DirectoryEntry[], reference: TypedReference): DirectoryEntry[] {
  const { name, provisions, isBareNumber } = reference;
  const [provision] = provisions;
  const entries = filterByCategory(provision?.order ? directory.filter(isRules) : directory, name);
  const fitsUnit = (entry: DirectoryEntry) => isRules(entry) === (provision?.unit !== 'section');

  if (!namesInstrument(reference)) {
    if (isBareNumber) return [];
    return entries.filter((entry) => fitsUnit(entry) && (entry.hasAlias || isRules(entry)));
  }
  const wholeMatches = matchWholeName(entries, name);
  // "30 days" must stay a text search, so a bare number needs a whole name or a word such as "Act".
  // A name with only a year must be whole too.
  const hasNumber = provision !== undefined || name.chapter !== null;
  const allowsPartialName = !isBareNumber || (name.category !== null && hasNumber);
  const matches =
    wholeMatches.length > 0 || !allowsPartialName ? wholeMatches : matchPartialName(entries, name);
  return provision ? preferEntries(matches, fitsUnit) : matches;
}

function sortByLikelihood(
  entries: DirectoryEntry[],
  { hasRomanOrder }: TypedReference,
  homeState: Jurisdiction | null,
) {
  const listSortKeys = (entry: DirectoryEntry) => [
    Number(isRepealed(entry)),
    Number(hasRomanOrder && !entry.hasRomanOrders),
    Number(entry.document.jurisdiction !== homeState),
    Number(entry.kind !== 'constitution'),
    Number(!entry.hasAlias),
    entry.hasAlias ? 0 : entry.titleWordCount,
    isRules(entry) ? -(entry.document.year ?? 0) : 0,
    -entry.document.sectionCount,
  ];
  return entries
    .map((entry) => ({ entry, keys: listSortKeys(entry) }))
    .sort(
      (first, second) =>
        first.keys.map((key, index) => key - (second.keys[index] ?? 0)).find(Boolean) ?? 0,
    )
    .map(({ entry }) => entry);
}

/** A year or chapter selects the edition. Without one, a current edition hides the repealed ones. */
export function selectInstruments(
  directory: DirectoryEntry[],
  reference: TypedReference,
  homeState: Jurisdiction | null,
): InstrumentSelection {
  const editions = sortByLikelihood(matchEditions(directory, reference), reference, homeState);
  const candidates = namesEdition(reference.name)
    ? filterByEdition(editions, reference.name)
    : preferEntries(editions, (entry) => !isRepealed(entry));
  return { editions, candidates };
}
