import type { LibraryDocument, Section } from '@contracts/library';

import { DIVISION_PATTERN, listPrintedNames } from '@/lib/references/findDivision';
import {
  cleanReferenceText,
  findProvisionLists,
  formatProvision,
  type Provision,
} from '@/lib/references/findProvisions';
import { findProvisionSections, locatePinpoint } from '@/lib/references/provisionLookup';
import { foldText } from '@/lib/search/foldText';
import type { SqlDatabase } from '@/services/types';

import { isContinuationLabel } from './sectionLabels';

export type ContentsEntry = Pick<Section, 'id' | 'position' | 'label' | 'heading' | 'division'> & {
  pinpoint?: string;
};

export type ContentsResult = {
  entries: ContentsEntry[];
  /** The label of a typed provision that the document lacks: "Section 900". */
  missingLabel: string | null;
};

const LETTERED_PART_PATTERN = /^part [a-z]$/;

/** Returns the readings of `input` as one provision. In rules, a bare number may be an Order. */
function parseProvisionInput(input: string, { type }: LibraryDocument): Provision[] {
  if (type !== 'act' && type !== 'rule') return [];
  const text = cleanReferenceText(input)
    .replace(/ +/g, ' ')
    .replace(/^ |[ .]+$/g, '');
  const impliedUnits = type === 'rule' ? ['rule ', 'order '] : ['section '];
  return (/^\d/.test(text) ? impliedUnits : ['']).flatMap((unit) => {
    const [list] = findProvisionLists(unit + text);
    const isWholeInput = list?.start === 0 && list.end === unit.length + text.length;
    return isWholeInput ? list.mentions.slice(0, 1) : [];
  });
}

async function findProvisionEntries(
  library: SqlDatabase,
  documentId: string,
  provision: Provision,
): Promise<ContentsEntry[]> {
  const sections = await findProvisionSections(library, [documentId], provision);
  return sections.flatMap(({ id, position, label, heading, division, body }) =>
    locatePinpoint(body, provision.pinpoint) === null
      ? []
      : [{ id, position, label, heading, division, pinpoint: provision.pinpoint }],
  );
}

/** Lists a long text once, and not once for each section into which the build split it. */
async function listOutline(library: SqlDatabase, documentId: string): Promise<ContentsEntry[]> {
  const entries = await library.getAll<ContentsEntry>(
    `SELECT id, position, label, heading, division FROM sections
     WHERE document_id = ? ORDER BY position`,
    [documentId],
  );
  return entries.filter(({ label }) => !isContinuationLabel(label));
}

/** Returns the folded words of `text`, with a space before and after each. */
function joinWords(text: string): string {
  return ` ${foldText(text)} `.replace(/[^a-z0-9]+/g, ' ');
}

/** Lists the printed forms of the division that is the whole of `text`. Empty for other text. */
function listDivisionNames(text: string): string[] {
  const match = DIVISION_PATTERN.exec(text);
  if (match?.[0] === text) return listPrintedNames(match);
  return LETTERED_PART_PATTERN.test(text) ? [text] : [];
}

/** Selects the Chapter, Part or Schedule that `input` names, or else matches word prefixes. */
function filterOutline(outline: ContentsEntry[], input: string): ContentsEntry[] {
  const typedText = joinWords(input).trim();
  if (typedText === '') return outline;

  const divisionNames = listDivisionNames(typedText).map(joinWords);
  if (divisionNames.length > 0) {
    return outline.filter(({ label, division }) =>
      divisionNames.some((name) => joinWords(`${label} ${division}`).includes(name)),
    );
  }

  const words = typedText.split(' ');
  return outline.filter(({ label, heading, division }) => {
    const text = joinWords(`${label} ${heading} ${division}`);
    return words.every((word) => text.includes(` ${word}`));
  });
}

/** Looks up a typed provision number exactly, and otherwise filters by the words of `input`. */
export async function searchContents(
  library: SqlDatabase,
  document: LibraryDocument,
  input: string,
): Promise<ContentsResult> {
  const provisions = parseProvisionInput(input, document);
  for (const provision of provisions) {
    const entries = await findProvisionEntries(library, document.id, provision);
    if (entries.length > 0) return { entries, missingLabel: null };
  }
  if (provisions.length > 0) {
    return { entries: [], missingLabel: provisions.map(formatProvision).join(' or ') };
  }

  const outline = await listOutline(library, document.id);
  return { entries: filterOutline(outline, input), missingLabel: null };
}
