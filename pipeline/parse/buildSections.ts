import type { NewSection } from '../build/buildContext';
import { formatBody } from './formatBody';
import { createSlug } from './text';
import type { SectionDraft } from './types';

/** A section other than a provision is split at a subheading past the first length, else at the second. */
const PREFERRED_BODY_LENGTH = 3000;
const MAXIMUM_BODY_LENGTH = 9000;

function splitLongBody(body: string): string[] {
  if (body.length <= MAXIMUM_BODY_LENGTH) return [body];
  const chunks: string[][] = [[]];
  let chunkLength = 0;
  let isAfterSubheading = false;
  for (const block of body.split('\n')) {
    const isSubheading = block.startsWith('# ');
    const nestedAllowance = block.startsWith('\t') ? PREFERRED_BODY_LENGTH : 0;
    const limit = isSubheading ? PREFERRED_BODY_LENGTH : MAXIMUM_BODY_LENGTH + nestedAllowance;
    if (chunkLength > limit && !isAfterSubheading) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks.at(-1)?.push(block);
    chunkLength += block.length;
    isAfterSubheading = isSubheading;
  }
  return chunks.map((blocks) => blocks.join('\n'));
}

/** Formats the drafts and gives each a unique id. A repeated slug takes a numeric suffix. */
export function buildSections(
  instrumentId: string,
  drafts: SectionDraft[],
  isHardWrapped: boolean,
): NewSection[] {
  const usedSlugs = new Set<string>();
  const reserveId = (slug: string) => {
    let uniqueSlug = slug;
    for (let count = 2; usedSlugs.has(uniqueSlug); count += 1) uniqueSlug = `${slug}-${count}`;
    usedSlugs.add(uniqueSlug);
    return `${instrumentId}/${uniqueSlug}`;
  };

  return drafts.flatMap(({ slug, lines, ...fields }) => {
    const body = formatBody(lines, isHardWrapped);
    if (fields.kind === 'provision') return [{ ...fields, id: reserveId(slug), body }];
    return splitLongBody(body).map((chunk, index) => {
      if (index === 0) return { ...fields, id: reserveId(slug), body: chunk };
      const openingWords = createSlug(chunk.slice(0, 200)).split('-').slice(0, 3).join('-');
      const id = reserveId(`${slug}-${openingWords || 'continued'}`);
      return { ...fields, id, label: `${fields.label} (continued)`, body: chunk };
    });
  });
}
