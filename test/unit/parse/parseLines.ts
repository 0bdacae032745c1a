import type { InstrumentSource } from '../../../pipeline/parse/types';
import { parseInstrument } from '../../../pipeline/parse/parseInstrument';

type ParseOptions = Partial<Pick<InstrumentSource, 'layout' | 'kind'>>;

export const ARRANGEMENT = [
  'ARRANGEMENT OF SECTIONS',
  '1. Licensing of kites.',
  '2. Height limits.',
  '3. Short title.',
  'An Act to regulate kites.',
];
export const SECTION_1 = ['1. Licensing of kites', 'A kite shall be licensed.'];
export const SECTION_2 = ['2. Height limits', 'No kite shall fly above a cloud.'];
export const SECTION_3 = ['3. Short title', 'This Act may be cited as the Kites Act.'];
export const ACT = [...ARRANGEMENT, ...SECTION_1, ...SECTION_2, ...SECTION_3];

export function parseLines(
  lines: string[],
  { layout = 'unit_markers', kind = 'act' }: ParseOptions = {},
) {
  const parsed = parseInstrument({ instrumentId: 'kites', kind, layout, text: lines.join('\n\n') });
  return {
    ...parsed,
    slugs: parsed.sections.map(({ id }) => id.replace('kites/', '')),
    getSection: (slug: string) => parsed.sections.find(({ id }) => id === `kites/${slug}`),
  };
}

export function parseNormalized(lines: string[]) {
  return parseLines(lines, { layout: 'normalized' });
}

/** Parses `lines` between sections 1 and 3 of the Act, and returns section 2. */
export function parseSection2(lines: string[], options: ParseOptions = {}) {
  return parseLines([...ARRANGEMENT, ...SECTION_1, ...lines, ...SECTION_3], options).getSection(
    's-2',
  );
}
