import type { NewSection } from '../build/buildContext';
import { buildSections } from './buildSections';
import { draftAct, draftRules, draftUnsplitText, formatRuleNumber } from './draftSections';
import { detectHardWrapping } from './joinParagraphs';
import { listNumbersBetween } from './numbering';
import { readArrangement } from './readArrangement';
import { GAP_NOTICE, readSourceLines } from './readSourceLines';
import type { InstrumentSource, ParsedInstrument } from './types';

export function hasText({ body }: NewSection): boolean {
  return body.replace(GAP_NOTICE, '').trim() !== '';
}

/** Lists the numbers that the sequence skips: "4" between "3" and "5", in each Order. */
function listSkippedNumbers(numbers: string[]): string[] {
  const lastNumbers = new Map<string, string>();
  return numbers.flatMap((number) => {
    const [, prefix = '', digits = ''] = /^(.*?)(\d+)[A-Z]*$/.exec(number) ?? [];
    const lastNumber = lastNumbers.get(prefix) ?? '0';
    lastNumbers.set(prefix, digits);
    return listNumbersBetween(lastNumber, digits).map((skipped) => prefix + skipped);
  });
}

/** Parses one copy of an instrument into the sections that the Reader shows. */
export function parseInstrument(source: InstrumentSource): ParsedInstrument {
  const { instrumentId, kind, layout, text } = source;
  const sourceLines = readSourceLines(layout, text);
  // The first line of a Markdown copy is the title, which the catalogue supplies.
  if (sourceLines[0]?.headingLevel === 1 && !/^\d/.test(sourceLines[0].text)) sourceLines.shift();
  const hasArrangement = layout !== 'normalized' && kind !== 'forms';
  const { entryLists, lines } = hasArrangement
    ? readArrangement(sourceLines)
    : { entryLists: [], lines: sourceLines };

  const draftInstrument = kind === 'rules' ? draftRules : draftAct;
  const { drafts, entries } =
    kind === 'forms' ? { drafts: [], entries: [] } : draftInstrument(lines, entryLists, layout);
  const isSplit = drafts.some((draft) => draft.kind === 'provision');
  const sections = buildSections(
    instrumentId,
    isSplit ? drafts : draftUnsplitText(sourceLines),
    layout !== 'normalized' && detectHardWrapping(lines),
  );

  const arrangement = entries.map(({ order, number, heading }) => ({
    number: kind === 'rules' ? formatRuleNumber(order, number) : number,
    heading,
  }));
  const provisions = sections.filter((section) => section.kind === 'provision');
  const numbers = provisions.map(({ number }) => number ?? '');
  const expectedNumbers =
    arrangement.length > 0
      ? arrangement.map(({ number }) => number)
      : [...listSkippedNumbers(numbers), ...numbers];
  const heldNumbers = new Set(provisions.filter(hasText).map(({ number }) => number));
  return {
    sections,
    isSplit,
    missingNumbers: expectedNumbers.filter((number) => !heldNumbers.has(number)),
    arrangement,
    operativeText: lines.map((line) => line.text).join('\n'),
  };
}
