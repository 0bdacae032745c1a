import type { NewSection } from '../build/buildContext';
import { hasText, parseInstrument } from '../parse/parseInstrument';
import {
  calculateOverlap,
  calculateSimilarity,
  countUnmatchedItems,
  splitWords,
} from '../parse/text';
import type { ParsedInstrument } from '../parse/types';
import type {
  CopyDisagreement,
  FidelityInstrument,
  FidelityReport,
  InstrumentFindings,
} from './types';

/** Two copies of a provision disagree when they share less than this fraction of their words. */
const MINIMUM_WORD_OVERLAP = 0.6;

/** Maps each number to the first provision that has it. */
function indexProvisions({ sections }: ParsedInstrument): Map<string, NewSection> {
  const provisions = new Map<string, NewSection>();
  for (const section of sections) {
    const number = section.number ?? '';
    if (section.kind === 'provision' && !provisions.has(number)) provisions.set(number, section);
  }
  return provisions;
}

/** Lists the entries whose provision carries the heading of a different entry. */
function listMisnumberedEntries(parsed: ParsedInstrument, provisions: Map<string, NewSection>) {
  return parsed.arrangement
    .filter((entry) => {
      const heading = provisions.get(entry.number)?.heading ?? '';
      if (heading === '' || calculateSimilarity(heading, entry.heading) >= 0.5) return false;
      return parsed.arrangement.some((other) => calculateSimilarity(heading, other.heading) >= 0.9);
    })
    .map(({ number }) => number);
}

function compareCopy(
  provisions: Map<string, NewSection>,
  path: string,
  otherCopy: ParsedInstrument,
): CopyDisagreement {
  const disagreement: CopyDisagreement = { path, absentNumbers: [], differingNumbers: [] };
  for (const [number, other] of indexProvisions(otherCopy)) {
    const provision = provisions.get(number);
    if (!hasText(other)) continue;
    if (!provision) {
      disagreement.absentNumbers.push(number);
    } else if (
      calculateOverlap(splitWords(provision.body), splitWords(other.body)) < MINIMUM_WORD_OVERLAP
    ) {
      disagreement.differingNumbers.push(number);
    }
  }
  return disagreement;
}

function measureInstrument({
  instrumentId,
  kind,
  copies,
}: FidelityInstrument): InstrumentFindings[] {
  const [copy, ...otherCopies] = copies;
  if (!copy) return [];
  const parsed = parseInstrument({ instrumentId, kind, ...copy });
  const provisions = indexProvisions(parsed);
  const provisionList = parsed.sections.filter((section) => section.kind === 'provision');
  const listNumbers = (predicate: (section: NewSection) => boolean) =>
    provisionList.filter(predicate).map(({ number }) => number ?? '');

  const misnumberedNumbers = listMisnumberedEntries(parsed, provisions);
  const expectedCount = parsed.arrangement.length || (copy.expectedProvisionCount ?? 0);
  const recalledCount =
    parsed.arrangement.length > 0
      ? expectedCount - new Set([...parsed.missingNumbers, ...misnumberedNumbers]).size
      : Math.min(expectedCount, provisionList.filter(hasText).length);

  // Numerals are left out, because the parser rewrites "ORDER IV" as "Order 4".
  const listWords = (text: string) =>
    splitWords(text).filter((word) => !/^(?:\d.*|[ivxl]+)$/.test(word));
  const sourceWords = listWords(parsed.operativeText);
  const sectionWords = parsed.sections.flatMap(({ label, heading, division, body }, index) => {
    const isNewDivision = division !== parsed.sections[index - 1]?.division;
    return listWords([label, heading, isNewDivision ? division : '', body].join(' '));
  });

  const findings: InstrumentFindings = {
    instrumentId,
    path: copy.path,
    isSplit: parsed.isSplit,
    provisionCount: provisionList.length,
    expectedCount,
    recalledCount,
    missingNumbers: parsed.missingNumbers,
    misnumberedNumbers,
    duplicatedNumbers: listNumbers((section) => provisions.get(section.number ?? '') !== section),
    emptyNumbers: listNumbers((section) => !hasText(section)),
    numbersWithoutHeading: listNumbers((section) => section.heading === ''),
    sourceWordCount: sourceWords.length,
    lostWordCount: countUnmatchedItems(sourceWords, sectionWords),
    disagreements: otherCopies
      .map((other) =>
        compareCopy(provisions, other.path, parseInstrument({ instrumentId, kind, ...other })),
      )
      .filter(
        ({ absentNumbers, differingNumbers }) => absentNumbers.length + differingNumbers.length > 0,
      ),
  };
  return [findings];
}

/**
 * Compares each instrument's provisions with its arrangement and with its other copies. An
 * arrangement entry is recalled when a provision has its number, has text, and does not carry
 * another entry's heading.
 */
export function measureFidelity(instruments: FidelityInstrument[]): FidelityReport {
  const findings = instruments.flatMap(measureInstrument);
  const expectedCount = findings.reduce((total, finding) => total + finding.expectedCount, 0);
  const recalledCount = findings.reduce((total, finding) => total + finding.recalledCount, 0);
  return {
    sectionRecall: expectedCount === 0 ? null : recalledCount / expectedCount,
    expectedCount,
    recalledCount,
    instruments: findings,
  };
}
