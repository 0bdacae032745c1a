import { createHash } from 'node:crypto';

import { DIGEST_SLOT_COUNT, type DigestItem } from '@/lib/digest/digestItems';

import type { BuildStage } from '../build/buildContext';
import { listDigestCandidates } from '../cases/digestCandidates';

const ITEMS_PER_SLOT = { principle: 2, provision: 1, term: 1 };

function calculateSlot({ sectionId, documentId }: DigestItem): number {
  return (
    createHash('sha256')
      .update(sectionId ?? documentId)
      .digest()
      .readUInt32BE() % DIGEST_SLOT_COUNT
  );
}

/**
 * Keeps the best `candidates` of each slot. An item's slot derives from its id, so a content update
 * does not move it to another day of the cycle. A slot that receives none takes an unused candidate,
 * and repeats one only when there are fewer candidates than slots.
 */
export function assignSlots(candidates: DigestItem[]): DigestItem[][] {
  const slots = Array.from({ length: DIGEST_SLOT_COUNT }, (): DigestItem[] => []);
  const unusedItems: DigestItem[] = [];
  for (const candidate of candidates) {
    const items = slots[calculateSlot(candidate)] ?? [];
    const hasCapacity =
      items.filter(({ kind }) => kind === candidate.kind).length < ITEMS_PER_SLOT[candidate.kind];
    (hasCapacity ? items : unusedItems).push(candidate);
  }
  slots.forEach((items, slot) => {
    if (items.length > 0) return;
    const item =
      unusedItems.shift() ??
      slots.find(({ length }) => length > 1)?.pop() ??
      candidates[slot % candidates.length];
    if (item) items.push(item);
  });
  return slots;
}

export const digestStage: BuildStage = {
  name: 'digest',
  run({ database }) {
    database.exec(`CREATE TABLE digest_items (
      slot INTEGER NOT NULL,
      position INTEGER NOT NULL,
      kind TEXT NOT NULL,
      document_id TEXT NOT NULL REFERENCES documents (id),
      section_id TEXT REFERENCES sections (id),
      pinpoint TEXT,
      text TEXT NOT NULL,
      source TEXT NOT NULL,
      PRIMARY KEY (slot, position)
    ) WITHOUT ROWID`);
    const insertItem = database.prepare(
      'INSERT INTO digest_items VALUES (@slot, @position, @kind, @documentId, @sectionId, @pinpoint, @text, @source)',
    );
    assignSlots(listDigestCandidates(database)).forEach((items, slot) =>
      items.forEach((item, position) => insertItem.run({ ...item, slot, position })),
    );
  },
};
