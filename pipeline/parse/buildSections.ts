import type { NewSection } from '../build/buildContext';
import { formatBody } from './formatBody';
import { markParagraphTitles } from './markParagraphTitles';
import { createSlug } from './text';
import type { SectionDraft } from './types';

// A long body is split at each Part, else at a subheading, else at the maximum length.
const MINIMUM_BODY_LENGTH = 400;
const PREFERRED_BODY_LENGTH = 5000;
const MAXIMUM_BODY_LENGTH = 9000;
const PART_PATTERN = /^# PART ([IVX]+|\d+|[A-H])\b/i;

function splitLongBody(body: string): string[] {
  if (body.length <= MAXIMUM_BODY_LENGTH) return [body];
  const chunks: string[][] = [[]];
  let chunkLength = 0;
  let isAfterSubheading = false;
  for (const block of body.split('\n')) {
    const isSubheading = block.startsWith('# ');
    const nestedAllowance = block.startsWith('\t') ? MAXIMUM_BODY_LENGTH / 3 : 0;
    const limit = isSubheading ? PREFERRED_BODY_LENGTH : MAXIMUM_BODY_LENGTH + nestedAllowance;
    const isPart = PART_PATTERN.test(block) && chunkLength > MINIMUM_BODY_LENGTH;
    if (isPart || (chunkLength > limit && !isAfterSubheading)) {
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
    // Ids derive from `chunks`, so a change to the presentation in `bodies` changes no id.
    const chunks = splitLongBody(body);
    const bodies = fields.kind === 'schedule' ? markParagraphTitles(chunks) : chunks;
    return chunks.map((chunk, index) => {
      const section = { ...fields, body: bodies[index] ?? '' };
      if (index === 0) return { ...section, id: reserveId(slug) };
      const part = fields.kind === 'schedule' ? PART_PATTERN.exec(chunk)?.[1] : undefined;
      if (part !== undefined) {
        const id = reserveId(`${slug}-part-${part.toLowerCase()}`);
        return { ...section, id, label: `${fields.label}, Part ${part}` };
      }
      const openingWords = createSlug(chunk.slice(0, 200)).split('-').slice(0, 3).join('-');
      const id = reserveId(`${slug}-${openingWords || 'continued'}`);
      return { ...section, id, label: `${fields.label} (continued)` };
    });
  });
}
