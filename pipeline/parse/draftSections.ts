import { findTrailingHeadingsIndex, formatDivision } from './divisions';
import { fillHeadings } from './fillHeadings';
import { splitBackMatter } from './splitBackMatter';
import { splitProvisions } from './splitProvisions';
import { isBackMatterStart, readDivisionHeading, readOrderHeading } from './structuralLines';
import { isOperativeText } from './text';
import type { ArrangementEntry, CopyLayout, Provision, SectionDraft, SourceLine } from './types';

const MINIMUM_CODE_SECTION_COUNT = 100;

type DraftedInstrument = { drafts: SectionDraft[]; entries: ArrangementEntry[] };
type OrderSegment = { number: number; title: string; lines: SourceLine[] };

export function formatRuleNumber(order: number | null, number: string): string {
  return order === null ? `Rule ${number}` : `Order ${order} Rule ${number}`;
}

function draftPassage(kind: 'preamble' | 'text', slug: string, label: string, lines: SourceLine[]) {
  const draft: SectionDraft = { slug, kind, number: null, label, heading: '', division: '', lines };
  return lines.length === 0 ? [] : [draft];
}

function draftSection({ number, heading, divisions, lines }: Provision): SectionDraft {
  const slug = `s-${number.toLowerCase()}`;
  const division = divisions.join('\n');
  return { slug, kind: 'provision', number, label: `Section ${number}`, heading, division, lines };
}

function draftRule(provision: Provision, order: OrderSegment | null): SectionDraft {
  const number = formatRuleNumber(order?.number ?? null, provision.number);
  const orderDivisions = order ? [formatDivision(`Order ${order.number}`, order.title)] : [];
  return {
    ...draftSection({ ...provision, divisions: [...orderDivisions, ...provision.divisions] }),
    slug: `${order ? `o-${order.number}-` : ''}r-${provision.number.toLowerCase()}`,
    number,
    label: provision.isArticle ? `Article ${provision.number}` : number,
  };
}

export function draftUnsplitText(lines: SourceLine[]): SectionDraft[] {
  return draftPassage('text', 'text', 'Text', lines);
}

/**
 * Drafts an Act. Where its schedule is a code (the Criminal Code, the Penal Code), the code's
 * sections are the provisions, because those are the numbers that lawyers cite.
 */
export function draftAct(
  lines: SourceLine[],
  entryLists: ArrangementEntry[][],
  layout: CopyLayout,
): DraftedInstrument {
  const [entries = [], codeEntries = []] = entryLists;
  const act = splitProvisions(lines, entries, layout);
  // A copy that holds only a treaty has articles, which are not sections of the Act.
  if (act.openingLines.some(({ text }) => /have agreed as follows/i.test(text)))
    return { drafts: [], entries };
  const preamble = draftPassage('preamble', 'preamble', 'Preamble', act.openingLines);
  const actSections = fillHeadings(act.provisions, entries).map(draftSection);

  const hasScheduledCode = act.backMatterLines
    .slice(0, 3)
    .some(({ text }) => /\bcode\b/i.test(text));
  const code = hasScheduledCode ? splitProvisions(act.backMatterLines, codeEntries, layout) : null;
  if (!code || code.provisions.length < MINIMUM_CODE_SECTION_COUNT) {
    return {
      drafts: [...preamble, ...actSections, ...splitBackMatter(act.backMatterLines)],
      entries,
    };
  }
  const enactingSections = actSections.map((draft) => ({
    ...draft,
    slug: `act-${draft.slug}`,
    kind: 'text' as const,
    number: null,
    label: `${draft.label} of the enacting Act`,
  }));
  const drafts = [
    ...preamble,
    ...enactingSections,
    ...splitBackMatter(code.openingLines),
    ...fillHeadings(code.provisions, codeEntries).map(draftSection),
    ...splitBackMatter(code.backMatterLines),
  ];
  return { drafts, entries: codeEntries };
}

/** A Part that groups Orders is printed after the last rule of the Order before it. */
function removeTrailingPartHeading(lines: SourceLine[]): void {
  const headingsIndex = findTrailingHeadingsIndex(lines);
  const line = lines[headingsIndex];
  const isLabelAndTitle = lines.length - headingsIndex <= 2;
  if (line && isLabelAndTitle && readDivisionHeading(line)) lines.length = headingsIndex;
}

/** Splits at Order headings that ascend. The lines before the first Order come back separately. */
function splitOrders(lines: SourceLine[]) {
  const leadingLines: SourceLine[] = [];
  const orders: OrderSegment[] = [];
  for (const line of lines) {
    const heading = readOrderHeading(line);
    const current = orders.at(-1);
    if (heading && heading.number > (current?.number ?? 0)) {
      removeTrailingPartHeading(current?.lines ?? leadingLines);
      orders.push({ ...heading, lines: [] });
    } else if (current?.title === '' && current.lines.length === 0 && isOrderTitle(line)) {
      current.title = line.text;
    } else {
      (current?.lines ?? leadingLines).push(line);
    }
  }
  return { leadingLines, orders };
}

function isOrderTitle(line: SourceLine): boolean {
  const isStructural = line.headingLevel > 0 || readDivisionHeading(line) !== null;
  return !isStructural && /^[A-Z].{0,120}$/.test(line.text) && !isOperativeText(line.text);
}

/** Drafts rules of court, with or without Orders. */
export function draftRules(
  lines: SourceLine[],
  entryLists: ArrangementEntry[][],
  layout: CopyLayout,
): DraftedInstrument {
  const { leadingLines, orders } = splitOrders(lines);
  const entries = entryLists
    .flat()
    .filter(({ order }) => (order === null) === (orders.length === 0));
  const drafts: SectionDraft[] = [];

  for (const order of [null, ...orders]) {
    const orderEntries = entries.filter((entry) => entry.order === (order?.number ?? null));
    const split = splitProvisions(order?.lines ?? leadingLines, orderEntries, layout);
    const { openingLines, provisions, backMatterLines } = split;
    if (order === null) {
      drafts.push(...draftPassage('preamble', 'preamble', 'Preamble', openingLines));
    } else {
      const endIndex = openingLines.findIndex((_, index) => isBackMatterStart(openingLines, index));
      if (provisions.length === 0 && endIndex >= 0)
        backMatterLines.push(...openingLines.splice(endIndex));
      const isOnlyNotes = openingLines.every(({ text }) => text.startsWith('['));
      if (isOnlyNotes && provisions[0]) provisions[0].lines.push(...openingLines.splice(0));
      const label = `Order ${order.number}`;
      const passages = draftPassage('text', `o-${order.number}`, label, openingLines);
      drafts.push(
        ...passages.map((draft) => ({ ...draft, division: formatDivision(label, order.title) })),
      );
    }
    drafts.push(...fillHeadings(provisions, orderEntries).map((rule) => draftRule(rule, order)));
    drafts.push(...splitBackMatter(backMatterLines));
  }
  return { drafts, entries };
}
