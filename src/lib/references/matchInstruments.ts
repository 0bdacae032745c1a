import { buildNameKey, type DirectoryEntry } from './instrumentDirectory';
import type { InstrumentName } from './instrumentName';

/** With one of these, "CAMA" is part of the name of another text. */
const RELATED_TEXT_WORDS = new Set([
  'alteration',
  'amendment',
  'bill',
  'guideline',
  'order',
  'regulation',
  'schedule',
]);
const MINIMUM_ABBREVIATION_LENGTH = 3;
/** Acts are also cited by the year of the revised edition that reprints them. */
const REVISED_EDITION_YEARS = [1990, 2004];
export const LAST_REVISION_YEAR = 2004;

export const isRepealed = (entry: DirectoryEntry) => entry.document.status === 'repealed';
export const isRules = (entry: DirectoryEntry) => entry.kind === 'rules' || entry.kind === 'forms';

/** Returns the entries that satisfy `predicate`, or all of them when none does. */
export function preferEntries(
  entries: DirectoryEntry[],
  predicate: (entry: DirectoryEntry) => boolean,
): DirectoryEntry[] {
  return entries.some(predicate) ? entries.filter(predicate) : entries;
}

/** A State's Law never stands in for the federal Act of the same name, nor an Act for its rules. */
export function filterByCategory(entries: DirectoryEntry[], { category }: InstrumentName) {
  if (category === 'law') return entries.filter((entry) => entry.kind === 'state_law');
  if (category === null) return entries;
  return entries.filter((entry) => isRules(entry) === (category === 'rules'));
}

/** Returns every edition whose title or alias is `name`. */
export function matchWholeName(entries: DirectoryEntry[], name: InstrumentName): DirectoryEntry[] {
  if (name.words.length === 0) {
    return entries.filter((entry) => name.chapter !== null && entry.chapter === name.chapter);
  }
  const key = buildNameKey(name.words);
  const matches = entries.filter((entry) => entry.nameKeys.includes(key));
  if (!matches.every(isRepealed)) return matches;
  // A re-enactment often adds only a bracket, such as "(Establishment)", to the old title.
  return entries.filter(
    (entry) => matches.includes(entry) || (entry.baseTitleKey === key && !entry.isAmending),
  );
}

/** Returns the instruments of which `name` is a part, the initials or an abbreviation. */
export function matchPartialName(entries: DirectoryEntry[], { words, state }: InstrumentName) {
  if (words.length === 0) return [];
  const isAbbreviationOf = (entry: DirectoryEntry, word: string) =>
    word.length >= MINIMUM_ABBREVIATION_LENGTH
      ? entry.words.some((entryWord) => entryWord.startsWith(word))
      : entry.words.includes(word);
  const namesOtherText = state !== null || words.some((word) => RELATED_TEXT_WORDS.has(word));
  const predicates: ((entry: DirectoryEntry) => boolean)[] = [
    (entry) => words.every((word) => entry.words.includes(word)),
    (entry) => [words.join(''), `${words.join('')}a`].includes(entry.initials),
    (entry) => words.every((word) => isAbbreviationOf(entry, word)),
    // The other words describe the provision: "s.36 CFRN fair hearing".
    (entry) => !namesOtherText && entry.abbreviations.some((word) => words.includes(word)),
  ];
  const predicate = predicates.find((candidate) => entries.some(candidate));
  const matches = preferEntries(
    predicate ? entries.filter(predicate) : [],
    (entry) => !entry.isAmending,
  );
  // A shortened title keeps its first word: "Arbitration Act". The titles of rules vary in order.
  return matches.some(isRules)
    ? matches
    : preferEntries(matches, (entry) => entry.words[0] === words[0]);
}

export function namesEdition(name: InstrumentName): boolean {
  return name.year !== null || name.isRevisedEdition;
}

/** Keeps the editions that the year or chapter in `name` selects. It may keep none. */
export function filterByEdition(entries: DirectoryEntry[], name: InstrumentName) {
  const { year, chapter } = name;
  const candidates = preferEntries(
    entries,
    (entry) => chapter !== null && entry.chapter === chapter,
  );
  const listReprinted = (revisionYear: number) =>
    candidates.filter(
      (entry) => entry.chapter !== null && (entry.document.year ?? 0) <= revisionYear,
    );

  if (year === null) {
    if (!name.isRevisedEdition) return candidates;
    const reprinted = listReprinted(LAST_REVISION_YEAR);
    return preferEntries(candidates, (entry) => reprinted.includes(entry));
  }
  const sameYear = entries.filter((entry) => entry.years.includes(year));
  if (sameYear.length > 0) return preferEntries(sameYear, (entry) => candidates.includes(entry));
  if (REVISED_EDITION_YEARS.includes(year)) return listReprinted(year);
  return entries.length === 1 ? entries.filter((entry) => entry.document.year === null) : [];
}
