import { calculateSortValue, readLeadingNumber } from './numbering';
import { readDivisionHeading, readOrderHeading, readScheduleHeading } from './structuralLines';
import { isOperativeText } from './text';
import type { ArrangementEntry, SourceLine } from './types';

const ARRANGEMENT_PATTERN =
  /^(?:arrangements? of (?:sec|rule|order|clause|reg)|table of contents)/i;
const OPENING_PATTERN =
  /^(?:A Bill,? for,? )?(?:An Act|A Decree|A Law)\b,? (?:to|for|[a-z]+ing)\b|^ENACTED by|^(?:- )?In exercise of|\[ ?(?:Date of )?Commencement/i;
const MINIMUM_UNTITLED_ENTRY_COUNT = 3;
/** A few headings read like operative text: "When bail shall be granted". */
const MAXIMUM_OPERATIVE_SHARE = 0.15;

type ArrangementSplit = {
  /** One list for each restart of the numbering: the Act first, then any schedule or Order. */
  entryLists: ArrangementEntry[][];
  /** The copy without its arrangement and cover page. */
  lines: SourceLine[];
};

function readNumber(line: SourceLine | undefined) {
  return line ? readLeadingNumber(line.text, line.headingLevel > 0) : null;
}

/** True when the numbered line at `index` has operative text before the next numbered line. */
function hasOperativeText(lines: SourceLine[], index: number): boolean {
  if (isOperativeText(readNumber(lines[index])?.text ?? '')) return true;
  for (const line of lines.slice(index + 1, index + 4)) {
    if (readNumber(line) || OPENING_PATTERN.test(line.text)) return false;
    if (isOperativeText(line.text)) return true;
  }
  return false;
}

function findArrangementStart(lines: SourceLine[]): number {
  const titleIndex = lines.findIndex((line) => ARRANGEMENT_PATTERN.test(line.text));
  const entryIndexes: number[] = [];
  let operativeCount = 0;
  for (const [index, line] of lines.entries()) {
    const isList = operativeCount <= entryIndexes.length * MAXIMUM_OPERATIVE_SHARE;
    if (index === titleIndex && isList) return index;
    const number = readNumber(line)?.number;
    if (number === undefined) continue;
    const isOperative = hasOperativeText(lines, index);
    if (number === '1' && isOperative) {
      const isUntitledList = isList && entryIndexes.length >= MINIMUM_UNTITLED_ENTRY_COUNT;
      return isUntitledList ? Math.max(0, (entryIndexes[0] as number) - 1) : -1;
    }
    entryIndexes.push(index);
    operativeCount += Number(isOperative);
  }
  return -1;
}

function findArrangementEnd(lines: SourceLine[], startIndex: number): number {
  let lastEntryIndex = startIndex;
  let previousValue = 0;
  let restartIndex = -1;
  let entryIndexBeforeRestart = startIndex;
  for (let index = startIndex; index < lines.length; index += 1) {
    const line = lines[index] as SourceLine;
    if (index > startIndex && OPENING_PATTERN.test(line.text)) return index;
    const numbered = readNumber(line);
    if (!numbered) continue;
    const value = calculateSortValue(numbered.number);
    if (previousValue === 0 || (value < previousValue && value <= 2)) {
      restartIndex = index;
      entryIndexBeforeRestart = lastEntryIndex;
    }
    if (index - restartIndex <= 8 && hasOperativeText(lines, index)) {
      const isFirstList = entryIndexBeforeRestart === startIndex;
      if (!isFirstList || index === restartIndex) {
        return findOpeningDivision(lines, entryIndexBeforeRestart + 1, restartIndex);
      }
    }
    previousValue = value;
    lastEntryIndex = index;
  }
  return startIndex;
}

/** Returns the index of the Part, Order or heading printed above the first provision. */
function findOpeningDivision(lines: SourceLine[], startIndex: number, endIndex: number): number {
  for (let index = endIndex - 1; index >= Math.max(startIndex, endIndex - 4); index -= 1) {
    const line = lines[index] as SourceLine;
    const numeral = readDivisionHeading(line)?.numeral ?? readOrderHeading(line)?.number;
    if (/^(?:1|I|A)$/.test(String(numeral))) return index;
  }
  return Math.max(startIndex, endIndex - 1);
}

/** Separates entries that PDF extraction ran together: "4. Fees. 5. Offences." */
function splitRunInEntries(line: SourceLine): SourceLine[] {
  const parts = line.text
    .replace(/^\d{1,3}[A-Z]?$/, '$&.')
    .replace(/\$(?=\d\. [A-Z])/g, '5')
    .split(
      / (?=[1-9]\d{0,2}[A-Z]?\. ?[A-Z])(?<!^[\dIl] |[Ss]ections? |and |Cap\. |No\. |PART |Part )/,
    );
  return parts.map((text) => ({ ...line, text }));
}

function readEntryLists(lines: SourceLine[]): ArrangementEntry[][] {
  const entryLists: ArrangementEntry[][] = [[]];
  let order: number | null = null;
  let openEntry: ArrangementEntry | null = null;
  let isAfterSchedule = false;
  for (const line of lines.flatMap(splitRunInEntries)) {
    const entries = entryLists.at(-1) as ArrangementEntry[];
    const numbered = readNumber(line);
    order = readOrderHeading(line)?.number ?? order;
    if (!numbered) {
      if (openEntry && (openEntry.heading === '' || /^[a-z]/.test(line.text))) {
        openEntry.heading = `${openEntry.heading} ${line.text}`.trim();
      } else {
        openEntry = null;
      }
      isAfterSchedule ||= readScheduleHeading(line) !== null;
      continue;
    }
    const heading = numbered.text.replace(
      /(?<=[a-z]{4}\.) (?:[A-Z].*)$|\s+SECTION$|(?<=^Citation) (?:Schedules? |.*Act, \d{4}).*$/,
      '',
    );
    openEntry = { order, number: numbered.number, heading };
    const isNext = parseInt(numbered.number) === parseInt(entries.at(-1)?.number ?? '0') + 1;
    const isRestart =
      (numbered.number === '1' && entries.length > 1) || (isAfterSchedule && !isNext);
    isAfterSchedule = false;
    if (isRestart) entryLists.push([openEntry]);
    else if (!entries.some((entry) => entry.number === numbered.number && entry.order === order)) {
      entries.push(openEntry);
    }
  }
  return entryLists.filter((entries) => entries.length > 0);
}

/** Takes the arrangement of sections out of a copy. */
export function readArrangement(lines: SourceLine[]): ArrangementSplit {
  const startIndex = findArrangementStart(lines);
  const endIndex = startIndex < 0 ? startIndex : findArrangementEnd(lines, startIndex);
  if (endIndex <= startIndex) return { entryLists: [], lines };

  const coverLines = lines.slice(0, startIndex);
  const keptIndex = coverLines.findIndex(
    ({ text }) => OPENING_PATTERN.test(text) || /^explanatory (?:memo|note)/i.test(text),
  );
  return {
    entryLists: readEntryLists(lines.slice(startIndex, endIndex)),
    lines: [...(keptIndex < 0 ? [] : coverLines.slice(keptIndex)), ...lines.slice(endIndex)],
  };
}
