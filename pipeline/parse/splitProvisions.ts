import {
  type DivisionStack,
  findTrailingHeadingsIndex,
  restorePartHeading,
  updateDivisions,
} from './divisions';
import { findMarkedProvisionStarts, findProvisionStarts } from './findProvisionStarts';
import { listNumbersBetween } from './numbering';
import { GAP_NOTICE } from './readSourceLines';
import {
  removeInlineHeading,
  removeMarginalNotes,
  removeRepeatedHeading,
  removeRepeatedNumber,
} from './removeMarginalNotes';
import { restoreProvisionLines } from './restoreProvisionLines';
import { cleanHeading } from './splitHeading';
import { isBackMatterStart } from './structuralLines';
import {
  removeDivisionOverflow,
  REPEAL_NOTE_PATTERN,
  takeHeadingAbove,
  takeInlineHeading,
  takeWrappedHeading,
} from './takeHeading';
import { convertToTitleCase, isUppercase } from './text';
import type { ArrangementEntry, CopyLayout, Provision, SourceLine } from './types';

const MARGINAL_NOTE_DISTANCE = 6;

type ProvisionSplit = {
  openingLines: SourceLine[];
  provisions: Provision[];
  backMatterLines: SourceLine[];
};

function locateStarts(lines: SourceLine[], entries: ArrangementEntry[], layout: CopyLayout) {
  const isMarked = layout === 'normalized';
  const findStarts = (candidateLines: SourceLine[]) =>
    isMarked
      ? findMarkedProvisionStarts(candidateLines)
      : findProvisionStarts(candidateLines, entries);
  let located = { lines, starts: findStarts(lines) };
  // The second pass looks for the numbers that are still skipped, listed in the arrangement or not.
  for (const expectedEntries of [entries, []]) {
    const restoredLines = restoreProvisionLines(
      located.lines,
      expectedEntries,
      located.starts,
      isMarked,
    );
    if (restoredLines === located.lines) continue;
    located = { lines: restoredLines, starts: findStarts(restoredLines) };
  }
  return located;
}

/** Warns that the text before a skipped number may hold that provision's words. */
function createUnmarkedNotice(number: string, nextNumber = number): SourceLine[] {
  const skippedNumbers = listNumbersBetween(number, nextNumber);
  if (skippedNumbers.length === 0) return [];
  const range = [...new Set([skippedNumbers[0], skippedNumbers.at(-1)])].join(' to ');
  const text = `[The source copy has nothing numbered ${range}. The text above may include its wording.]`;
  return [{ text, headingLevel: 0 }];
}

/**
 * Handles a marked provision that starts in the middle of a sentence. The fragment ends the
 * provision above when that stops short, and otherwise the source has lost the opening words.
 */
function resolveOpeningFragment(bodyLines: SourceLine[], precedingLines: SourceLine[]): void {
  if (!/^(?!in this )[a-z]{2}/.test(bodyLines[0]?.text ?? '')) return;
  if (bodyLines.length > 1 && /[a-z]$/.test(precedingLines.at(-1)?.text ?? '')) {
    precedingLines.push(...bodyLines.splice(0, 1));
  } else {
    bodyLines.unshift({ text: GAP_NOTICE, headingLevel: 0 });
  }
}

/** Returns where the last provision ends: at a schedule, or at an upper-case title after the short title. */
function findBackMatterIndex(lines: SourceLine[], lastStartIndex: number): number {
  let isAfterCitation = false;
  for (let index = lastStartIndex + 1; index < lines.length; index += 1) {
    const previousText = lines[index - 1]?.text ?? '';
    const { text, headingLevel } = lines[index] as SourceLine;
    isAfterCitation ||= /\bbe cited as\b/.test(previousText);
    const isTitle =
      headingLevel > 0 ||
      isUppercase(text.slice(0, 30)) ||
      /^(?:1\.|\[?Sections? \d|Supplementary )/.test(text);
    if (
      isBackMatterStart(lines, index) ||
      (isAfterCitation && isTitle && /[.\]]$/.test(previousText))
    ) {
      return index;
    }
  }
  return lines.length;
}

/** Splits one numbering sequence (an Act, or one Order) into its provisions. */
export function splitProvisions(
  sourceLines: SourceLine[],
  entries: ArrangementEntry[],
  layout: CopyLayout,
): ProvisionSplit {
  const { lines, starts } = locateStarts(sourceLines, entries, layout);
  const lastStart = starts.at(-1);
  if (!lastStart) return { openingLines: lines, provisions: [], backMatterLines: [] };
  const endIndex = findBackMatterIndex(lines, lastStart.lineIndex);

  const openingLines = lines.slice(0, starts[0]?.lineIndex);
  const provisions: Provision[] = [];
  let divisions: DivisionStack = [];
  let precedingLines = openingLines;

  starts.forEach((start, index) => {
    const entryIndex = entries.findIndex(({ number }) => number === start.number);
    const expectedHeading = entries[entryIndex]?.heading ?? '';
    const bodyLines = lines
      .slice(start.lineIndex + 1, starts[index + 1]?.lineIndex ?? endIndex)
      .flatMap(restorePartHeading);
    const isMarked = (lines[start.lineIndex]?.headingLevel ?? 0) > 0;
    const inline =
      isMarked && (layout === 'normalized' || layout === 'anchored_markdown')
        ? { heading: takeWrappedHeading(start.text, bodyLines), remainder: '' }
        : takeInlineHeading(start, isMarked, bodyLines, expectedHeading);
    if (isMarked) removeRepeatedNumber(bodyLines, start.number, inline.heading);
    if (layout === 'anchored_markdown') removeRepeatedHeading(bodyLines, inline.heading);
    if (inline.remainder !== '') bodyLines.unshift({ text: inline.remainder, headingLevel: 0 });
    if (layout === 'normalized') resolveOpeningFragment(bodyLines, precedingLines);

    const hasHeadingAbove =
      inline.heading === '' &&
      layout !== 'normalized' &&
      (index === 0 || precedingLines.length > 1);
    const heading = hasHeadingAbove
      ? takeHeadingAbove(precedingLines, expectedHeading)
      : removeDivisionOverflow(inline.heading, precedingLines.at(-1));
    const previousProvision = provisions.at(-1);
    const minimumLineCount = previousProvision ? 1 : 0;
    const headingLines = precedingLines.splice(
      Math.max(minimumLineCount, findTrailingHeadingsIndex(precedingLines)),
    );
    divisions = updateDivisions(divisions, headingLines);
    precedingLines.push(...headingLines.filter(({ text }) => text.startsWith('[')));

    const nearbyHeadings = entries
      .slice(Math.max(0, entryIndex - MARGINAL_NOTE_DISTANCE), entryIndex + MARGINAL_NOTE_DISTANCE)
      .map((entry) => entry.heading);
    const hasMarginalNotes =
      layout === 'unit_markers' &&
      inline.heading === '' &&
      entryIndex >= 0 &&
      !REPEAL_NOTE_PATTERN.test(start.text);
    precedingLines = hasMarginalNotes
      ? removeMarginalNotes(bodyLines, nearbyHeadings)
      : removeInlineHeading(bodyLines, cleanHeading(heading || expectedHeading));
    provisions.push({
      number: start.number,
      isArticle: /^article/i.test(lines[start.lineIndex]?.text ?? ''),
      heading: convertToTitleCase(cleanHeading(heading)),
      divisions: divisions.map(({ text }) => text),
      lines: precedingLines,
    });
  });

  provisions.forEach((provision, index) => {
    if (provision.lines.length === 0) {
      provision.lines.push({ text: GAP_NOTICE, headingLevel: 0 });
    } else if (layout !== 'normalized') {
      provision.lines.push(
        ...createUnmarkedNotice(provision.number, provisions[index + 1]?.number),
      );
    }
  });
  return { openingLines, provisions, backMatterLines: lines.slice(endIndex) };
}
