import type { NewSection } from '../build/buildContext';
import type { InstrumentSource, ParsedInstrument } from './types';

export function parseInstrument({ instrumentId, kind, text }: InstrumentSource): ParsedInstrument {
  const sections = new Map<string, NewSection>();
  let current: NewSection = {
    id: `${instrumentId}/preamble`,
    kind: 'preamble',
    number: null,
    label: 'Preamble',
    heading: '',
    division: '',
    body: '',
  };
  sections.set(current.id, current);
  let order = '';
  for (const line of text.split('\n')) {
    if (/^(<|>|\s*$)/.test(line)) continue;
    order = /^## ORDER (\d+)/.exec(line)?.[1] ?? order;
    const [, printed, heading = ''] =
      /^#{2,4} (?:Section |Rule )?(\d+[A-Z]?)\b[.\s—]*(.*)/.exec(line) ?? [];
    const isRule = kind === 'rules';
    const slug = `${order && `o-${order}-`}${isRule ? 'r' : 's'}-${printed?.toLowerCase()}`;
    const id = `${instrumentId}/${slug}`;
    if (printed && !sections.has(id)) {
      const number = isRule ? `${order && `Order ${order} `}Rule ${printed}` : printed;
      current = {
        id,
        kind: 'provision',
        number,
        label: isRule ? number : `Section ${number}`,
        heading,
        division: '',
        body: '',
      };
      sections.set(id, current);
    } else {
      current.body += `${line.replace(/^#+ /, '# ').replace(/^(\(\w+\)) /, '$1\t')}\n`;
    }
  }
  return { sections: [...sections.values()], isSplit: sections.size > 1, missingNumbers: [] };
}
