import { cleanHeading } from './splitHeading';
import {
  isCertificateStart,
  isSubsidiaryBanner,
  readDivisionHeading,
  readScheduleHeading,
  readSubsidiaryTitle,
} from './structuralLines';
import { compactText, convertToTitleCase, createSlug, isOperativeText, isUppercase } from './text';
import type { SectionDraft, SourceLine } from './types';

const SUBSIDIARY_LABEL = 'Subsidiary legislation';

function createDraft(kind: SectionDraft['kind'], slug: string, label: string): SectionDraft {
  const division = { schedule: 'Schedules', subsidiary: SUBSIDIARY_LABEL }[kind as string] ?? '';
  return { slug, kind, number: null, label, heading: '', division, lines: [] };
}

/** Moves a schedule's title from its first lines to its heading. */
function extractScheduleTitle(draft: SectionDraft): SectionDraft {
  const titleIndex = draft.lines.findIndex(({ text }) => !/^[[(]|^Sections? \d/i.test(text));
  const line = draft.lines[titleIndex];
  const isTitle =
    line !== undefined &&
    titleIndex <= 2 &&
    draft.lines.length > titleIndex + 1 &&
    /^[A-Z][^|]{3,120}$/.test(line.text) &&
    !/(?:[,;:—-]|\b(?:the|of|and|to))$|^FORM \w+|\.{3}/i.test(line.text) &&
    !/^[a-z]/.test(draft.lines[titleIndex + 1]?.text ?? '') &&
    !isOperativeText(line.text) &&
    !readDivisionHeading(line);
  if (draft.kind !== 'schedule' || !isTitle) return draft;
  const heading = convertToTitleCase(cleanHeading(line.text));
  return { ...draft, heading, lines: draft.lines.filter((other) => other !== line) };
}

/** Joins a title to the upper-case line before it when the title wrapped. */
function takeWrappedTitle(previousLines: SourceLine[], title: string): string {
  const previousText = previousLines.at(-1)?.text ?? '';
  const isWrapped =
    isUppercase(previousText) &&
    !/\bACT$|[.\]]$/.test(previousText) &&
    title.split(' ').length <= 4;
  if (isWrapped) previousLines.pop();
  return isWrapped ? `${previousText} ${title}` : title;
}

/** False for an empty draft, and for the Act's title repeated above its subsidiary legislation. */
function hasContent({ lines }: SectionDraft): boolean {
  return lines.some(({ text }) => !/^[^a-z]* ACT(?:,? \d{4})?$/.test(text));
}

/** The table of a Bill's passage is headed "Schedule to the…" but is no schedule of the Act. */
function isBillSummary(current: SectionDraft, scheduleRemainder: string): boolean {
  return current.slug === 'endnotes' && /^to\b/i.test(scheduleRemainder);
}

/** Splits what follows the provisions into schedules, the certificate and subsidiary legislation. */
export function splitBackMatter(lines: SourceLine[]): SectionDraft[] {
  const drafts = [createDraft('text', 'annex', 'Further text')];
  const openDraft = (draft: SectionDraft, firstText: string) => {
    if (firstText !== '') draft.lines.push({ text: firstText, headingLevel: 0 });
    drafts.push(draft);
  };

  lines.forEach((line, index) => {
    const current = drafts.at(-1) as SectionDraft;
    const isSubsidiary = current.kind === 'subsidiary';
    const subsidiaryTitle = readSubsidiaryTitle(lines, index);
    const isWrappedReference = /^(?:to|of) this /.test(lines[index + 1]?.text ?? '');
    const schedule = isSubsidiary || isWrappedReference ? null : readScheduleHeading(line);

    if (isSubsidiaryBanner(lines, index)) {
      const remainder = line.text
        .replace(/(?:(?:List of|No) )?Subsidiary Legislations?\.?/gi, '')
        .trim();
      if (!isSubsidiary)
        openDraft(createDraft('subsidiary', 'sub-list', SUBSIDIARY_LABEL), remainder);
    } else if (subsidiaryTitle !== null) {
      const title = takeWrappedTitle(current.lines, subsidiaryTitle);
      const remainder = line.text.slice(subsidiaryTitle.length).trim();
      const draft = createDraft('subsidiary', `sub-${createSlug(title)}`, SUBSIDIARY_LABEL);
      draft.heading = convertToTitleCase(cleanHeading(title));
      // The title is printed twice: above the arrangement and above the text.
      if (compactText(current.heading) === compactText(title)) current.lines.push(line);
      else openDraft(draft, remainder);
    } else if (!isSubsidiary && isCertificateStart(line)) {
      if (current.slug === 'endnotes') current.lines.push(line);
      else openDraft(createDraft('text', 'endnotes', 'Certificate and notes'), line.text);
    } else if (
      schedule &&
      !isBillSummary(current, schedule.remainder) &&
      (schedule.slug !== current.slug || current.lines.length === 0)
    ) {
      openDraft(createDraft('schedule', schedule.slug, schedule.label), schedule.remainder);
    } else {
      current.lines.push(line);
    }
  });
  return drafts.filter(hasContent).map(extractScheduleTitle);
}
