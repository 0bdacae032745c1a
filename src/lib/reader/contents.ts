import type { LibraryDocument, Section } from '@contracts/library';

import {
  cleanReferenceText,
  findProvisionLists,
  formatProvision,
  type Provision,
} from '@/lib/references/findProvisions';
import { findProvisionSections, locatePinpoint } from '@/lib/references/provisionLookup';
import { foldText } from '@/lib/search/foldText';
import type { SqlDatabase } from '@/services/types';

export type ContentsEntry = Pick<Section, 'id' | 'label' | 'heading' | 'division'> & {
  pinpoint?: string;
};

export type ContentsResult = {
  entries: ContentsEntry[];
  /** The label of a typed provision that the document lacks: "Section 900". */
  missingLabel: string | null;
};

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
  return sections.flatMap(({ id, label, heading, division, body }) =>
    locatePinpoint(body, provision.pinpoint) === null
      ? []
      : [{ id, label, heading, division, pinpoint: provision.pinpoint }],
  );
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

  const outline = await library.getAll<ContentsEntry>(
    'SELECT id, label, heading, division FROM sections WHERE document_id = ? ORDER BY position',
    [document.id],
  );
  const words = foldText(input).split(/\s+/).filter(Boolean);
  if (words.length === 0) return { entries: outline, missingLabel: null };
  const entries = outline.filter(({ label, heading, division }) => {
    const text = foldText(`${label} ${heading} ${division}`);
    return words.every((word) => text.includes(word));
  });
  return { entries, missingLabel: null };
}
