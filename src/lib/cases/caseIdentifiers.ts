/** A law report citation or an appeal number, with its offsets in the text. */
export type CaseIdentifier = {
  /** "nwlr", "lpelr", "allnlr", or `APPEAL_NUMBER_SERIES`. */
  series: string;
  year: number | null;
  /** Equal for two citations of one report. Null when the citation is incomplete. */
  key: string | null;
  /** Sources often give the NWLR Part without the page. */
  nwlrPart?: string;
  start: number;
  end: number;
};

export const APPEAL_NUMBER_SERIES = 'appeal-number';

/** Allows the full stops and spaces of "N.W.L.R." and "All N. L. R.". */
const buildSeriesSource = (series: string) => [...series].join('\\.? ?');

const YEAR_SOURCE = '(?:[([]? ?((?:19|20)\\d\\d) ?[)\\]]?[ ,]{0,2})';
const PART_SOURCE = '[([]? ?(?:part|pt|p)?[. ]{0,2}(\\d{1,4})[a-z]? ?[)\\]]?';
const PAGE_SOURCE = '[ ,.]{0,3}(?:(?:at )?(?:page|pg|pp?)[. ]{0,2})?(\\d{1,4})\\b';
const OTHER_SERIES = [
  'allnlr',
  'anlr',
  'allfwlr',
  'fwlr',
  'scnlr',
  'scnj',
  'nscc',
  'nmlr',
  'nsqcr',
  'nscqr',
  'waca',
  'fsc',
  'sc',
];

const NWLR_PATTERN = new RegExp(
  `${YEAR_SOURCE}?(?:\\d{1,2} ?)?${buildSeriesSource('nwlr')}[., ]{0,3}(?:${PART_SOURCE}(?!\\d)(?:${PAGE_SOURCE})?)?`,
  'gi',
);
const LPELR_PATTERN = new RegExp(
  `${YEAR_SOURCE}?lpelr[ –—-]{0,3}(\\d{1,6})?(?: ?\\((?:sc|ca)\\))?`,
  'gi',
);
const OTHER_REPORT_PATTERN = new RegExp(
  `${YEAR_SOURCE}(\\d{1,2}(?: ?[–/-] ?\\d{1,2})?)? ?(${OTHER_SERIES.map(buildSeriesSource).join('|')})\\.? ?` +
    `(\\(reprint\\) ?)?(?:\\((?:part|pt)[. ]{0,2}(\\w{1,4})\\))?${PAGE_SOURCE}(?!/)`,
  'gi',
);
const APPEAL_NUMBER_PATTERN =
  /\b((?:f\.? ?)?s\.? ?c|(?:f\.?|w\.?a\.?)?c\.?a)(?![a-z])[./ ]{0,3}((?:[a-z]{1,4}[./] ?){0,4}[a-z]?\d{1,4}[a-z]{0,2}(?:\/[a-z]{1,3})?) ?\/ ?(?:19|20)?(\d\d)(?!\d)/gi;

const listTokens = (text: string) => text.toLowerCase().match(/[a-z]+|[1-9]\d*/g) ?? [];
const removePunctuation = (text = '') => text.toLowerCase().replace(/\W/g, '');

type GroupParser = (
  groups: (string | undefined)[],
) => Pick<CaseIdentifier, 'series' | 'year' | 'key' | 'nwlrPart'>;
const parseYear = (year: string | undefined) => (year ? Number(year) : null);

const IDENTIFIER_PARSERS: [RegExp, GroupParser][] = [
  // NWLR Parts are numbered continuously, so the Part and page identify a report without its year.
  [
    NWLR_PATTERN,
    ([year, part, page]) => ({
      series: 'nwlr',
      year: parseYear(year),
      key: part && page ? `${part}:${page}` : null,
      nwlrPart: part,
    }),
  ],
  [
    LPELR_PATTERN,
    ([year, number]) => ({ series: 'lpelr', year: parseYear(year), key: number ?? null }),
  ],
  [
    OTHER_REPORT_PATTERN,
    ([year, volume, series, reprint, part, page]) => ({
      series: removePunctuation(series).replace(/^anlr$/, 'allnlr') + removePunctuation(reprint),
      year: parseYear(year),
      key: [year, removePunctuation(volume), removePunctuation(part), page].join(':'),
    }),
  ],
  [
    APPEAL_NUMBER_PATTERN,
    ([court, serial = '', year]) => ({
      series: APPEAL_NUMBER_SERIES,
      year: null,
      key: [removePunctuation(court), ...listTokens(serial), year].join(':'),
    }),
  ],
];

/** Finds the report citations and appeal numbers in `text`, in order. */
export function findCaseIdentifiers(text: string): CaseIdentifier[] {
  return IDENTIFIER_PARSERS.flatMap(([pattern, parseGroups]) =>
    [...text.matchAll(pattern)].map((match) => ({
      ...parseGroups(match.slice(1)),
      start: match.index,
      end: match.index + match[0].length,
    })),
  ).sort((first, second) => first.start - second.start);
}

/** False for a citation that names only its series: "(2008) LPELR". */
export function hasLocation({ key, nwlrPart }: CaseIdentifier): boolean {
  return key !== null || nwlrPart !== undefined;
}

function isSameIdentifier(first: CaseIdentifier, second: CaseIdentifier): boolean {
  // LPELR numbers repeat between years.
  const isOtherYear =
    first.series === 'lpelr' &&
    first.year !== null &&
    second.year !== null &&
    first.year !== second.year;
  return (
    first.series === second.series && first.key !== null && first.key === second.key && !isOtherYear
  );
}

export function sharesIdentifier(first: CaseIdentifier[], second: CaseIdentifier[]): boolean {
  return first.some((identifier) => second.some((other) => isSameIdentifier(identifier, other)));
}

/** A Part reports about ten cases, so it identifies one only together with the name. */
export function sharesNwlrPart(first: CaseIdentifier[], second: CaseIdentifier[]): boolean {
  return first.some(
    ({ nwlrPart }) => nwlrPart && second.some((other) => other.nwlrPart === nwlrPart),
  );
}

/** True when both lists give a location in one series, and so would agree on it if they meant one case. */
export function sharesSeries(first: CaseIdentifier[], second: CaseIdentifier[]): boolean {
  const listSeries = (identifiers: CaseIdentifier[]) =>
    identifiers.filter(hasLocation).map(({ series }) => series);
  return listSeries(first).some((series) => listSeries(second).includes(series));
}
