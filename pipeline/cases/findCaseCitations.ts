import type { CaseEntry } from '@contracts/cases';

import { buildCaseKeys, type CaseKeys } from '@/lib/cases/caseDirectory';
import {
  type CaseIdentifier,
  findCaseIdentifiers,
  sharesIdentifier,
  sharesNwlrPart,
  sharesSeries,
} from '@/lib/cases/caseIdentifiers';
import {
  type CaseName,
  isProsecutor,
  isSameCaseName,
  parseCaseName,
  VERSUS_PATTERN,
} from '@/lib/cases/caseNames';
import { isReportYear } from '@/lib/cases/findCases';

import { buildCitingPassage, type CitingPassage, type Judgment } from './citingPassage';

type HeldCase = CaseKeys & { entry: CaseEntry };
/** A case name followed by one or more citations. `text` is as printed. */
type Mention = {
  name: CaseName;
  identifiers: CaseIdentifier[];
  text: string;
  start: number;
  end: number;
};

const MAXIMUM_NAME_LENGTH = 160;
/** What may lie between parallel citations: " at 560; ". */
const PARALLEL_GAP_PATTERN =
  /^(?:[\W\d]|\b(?:at|pp?|pages?|paras?|also|reported|in|[A-H])\b){0,40}$/;
const PARTY_WORD =
  "(?:[A-Z(][\\w.'’()/-]*,?|of|for|the|and|&|\\d{1,2}|ors\\.?|anor\\.?|others|another)";
const FIRST_PARTY_PATTERN = new RegExp(`(?:^|\\s)((?:${PARTY_WORD} ){0,11}${PARTY_WORD})$`);
const LEAD_IN_PATTERN = /^.*(?:\d[.,]?|[a-z]{5}\.|\b(?:See|SEE|In)) /;
const SUPREME_COURT_PATTERN = /\bF?\.?S\.? ?C(?:\b|N)|\bN\.?S\.?C/;
const COURT_OF_APPEAL_PATTERN = /\bC\.? ?A\b/;

function groupParallelCitations(text: string): CaseIdentifier[][] {
  const groups: CaseIdentifier[][] = [];
  for (const identifier of findCaseIdentifiers(text)) {
    const group = groups.at(-1);
    const gap = text.slice(group?.at(-1)?.end, identifier.start);
    if (group && PARALLEL_GAP_PATTERN.test(gap)) group.push(identifier);
    else groups.push([identifier]);
  }
  return groups;
}

function findMentions(text: string): Mention[] {
  if (!VERSUS_PATTERN.test(text)) return [];
  return groupParallelCitations(text).flatMap((identifiers) => {
    const nameEnd = identifiers[0]?.start ?? 0;
    const sides = text
      .slice(Math.max(0, nameEnd - MAXIMUM_NAME_LENGTH), nameEnd)
      .split(VERSUS_PATTERN);
    const [precedingText = '', secondParty = ''] = sides.slice(-2);
    const firstParty =
      FIRST_PARTY_PATTERN.exec(precedingText)?.[1]?.replace(LEAD_IN_PATTERN, '') ?? '';
    // Digits or a semicolon mean that the citation belongs to something after the name.
    const name = /\d{3}|;/.test(secondParty)
      ? null
      : parseCaseName(`${firstParty} v ${secondParty}`);
    if (name === null) return [];
    const start = Math.max(0, nameEnd - secondParty.length - firstParty.length - ' v '.length);
    const end = identifiers.at(-1)?.end ?? nameEnd;
    return [{ name, identifiers, text: text.slice(start, end + ' (CA)'.length), start, end }];
  });
}

/** Without a citation in common, only two distinctive parties and the year identify a case. */
function isMatchByYear(mention: Mention, { entry, name, identifiers }: HeldCase): boolean {
  const year = mention.identifiers[0]?.year ?? null;
  const otherCourtPattern =
    entry.court === 'supreme' ? COURT_OF_APPEAL_PATTERN : SUPREME_COURT_PATTERN;
  return (
    name !== null &&
    year !== null &&
    isReportYear(year, entry.year) &&
    ![name.firstParty, name.secondParty].some(isProsecutor) &&
    // Governments sue each other several times in a year.
    ![name.firstParty, name.secondParty].every((party) => party.includes('attorney')) &&
    !sharesSeries(mention.identifiers, identifiers) &&
    mention.name.decisionNumber === name.decisionNumber &&
    !otherCourtPattern.test(
      mention.text.slice((mention.identifiers[0]?.start ?? 0) - mention.start),
    )
  );
}

function resolveMention(mention: Mention, heldCasesByWord: Map<string, HeldCase[]>) {
  const { firstParty, secondParty } = mention.name;
  const namedCases = [
    ...new Set([...firstParty, ...secondParty].flatMap((word) => heldCasesByWord.get(word) ?? [])),
  ].filter(({ name }) => name !== null && isSameCaseName(mention.name, name));
  const identifiedCases = namedCases.filter(
    ({ identifiers }) =>
      sharesIdentifier(identifiers, mention.identifiers) ||
      sharesNwlrPart(identifiers, mention.identifiers),
  );
  const [target, ...others] =
    identifiedCases.length > 0
      ? identifiedCases
      : namedCases.filter((heldCase) => isMatchByYear(mention, heldCase));
  return target && others.length === 0
    ? { target: target.entry, isIdentified: identifiedCases.length > 0 }
    : null;
}

function indexHeldCases(judgments: Judgment[]): Map<string, HeldCase[]> {
  const heldCasesByWord = new Map<string, HeldCase[]>();
  for (const { entry } of judgments) {
    const heldCase = { entry, ...buildCaseKeys(entry.name, entry) };
    for (const word of heldCase.words)
      heldCasesByWord.set(word, [...(heldCasesByWord.get(word) ?? []), heldCase]);
  }
  return heldCasesByWord;
}

function isEarlier(cited: CaseEntry, citing: CaseEntry): boolean {
  return cited.date && citing.date ? cited.date < citing.date : cited.year < citing.year;
}

/** Returns every passage in which one held judgment certainly cites another. */
export function findCaseCitations(judgments: Judgment[]): CitingPassage[] {
  const heldCasesByWord = indexHeldCases(judgments);
  const links = judgments.flatMap(({ entry, paragraphs }) =>
    paragraphs.flatMap((paragraph) =>
      findMentions(paragraph[2]).flatMap((mention) => {
        const resolution = resolveMention(mention, heldCasesByWord);
        if (resolution === null || !isEarlier(resolution.target, entry)) return [];
        const nwlrPart = mention.identifiers.find(({ series }) => series === 'nwlr')?.nwlrPart;
        const passage = buildCitingPassage(entry, paragraph, mention, resolution.target.id);
        return [{ passage, isIdentified: resolution.isIdentified, nwlrPart }];
      }),
    ),
  );

  // Two NWLR Parts for one name and year can mean two decisions, and the year cannot tell them apart.
  const hasSeveralParts = (targetId: string) =>
    new Set(
      links.flatMap(({ passage, nwlrPart }) => (passage.targetId === targetId && nwlrPart) || []),
    ).size > 1;
  return links
    .filter(({ passage, isIdentified }) => isIdentified || !hasSeveralParts(passage.targetId))
    .map(({ passage }) => passage);
}
