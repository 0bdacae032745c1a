export type Placeholder = {
  kind: 'placeholder';
  key: string;
  /** `rules` in `{{court.rules}}`. */
  term?: string;
  filter?: string;
  /** The singular and plural in `{{claimants|count:claims/claim}}`. */
  wordForms?: [string, string];
};

export type SumOperand = { key: string; itemKey?: string; isSubtracted: boolean };

export type BodyNode =
  | { kind: 'markup'; text: string }
  | Placeholder
  | { kind: 'sum'; operands: SumOperand[] }
  | { kind: 'if'; key: string; values?: string[]; children: BodyNode[]; elseChildren: BodyNode[] }
  | { kind: 'each'; key: string; children: BodyNode[] };

const PLACEHOLDER_PATTERN = /^(@?\w+)(?:\.(\w+))?(?:\|(long|figures)|\|count:([^/]*)\/([^/]*))?$/;

function parsePlaceholder(tag: string): Placeholder {
  const [, key, term, filter, singular, plural = ''] = PLACEHOLDER_PATTERN.exec(tag) ?? [];
  if (key === undefined) throw new Error(`Malformed tag: {{${tag}}}`);
  const wordForms: Placeholder['wordForms'] =
    singular === undefined ? undefined : [singular, plural];
  return { kind: 'placeholder', key, term, filter, wordForms };
}

function parseSumOperand(operand: string): SumOperand {
  const [key = '', itemKey] = operand.replace(/^-/, '').split('.');
  return { key, itemKey, isSubtracted: operand.startsWith('-') };
}

/** Parses the `{{…}}` tags of a template's body. Throws when they are malformed or unbalanced. */
export function parseBody(body: string): BodyNode[] {
  // Even indexes hold markup and odd indexes hold tags.
  const tokens = body.split(/\{\{(.*?)\}\}/);
  let tokenIndex = 0;

  function parseUntil(endTags: string[]): { nodes: BodyNode[]; endTag?: string } {
    const nodes: BodyNode[] = [];
    while (tokenIndex < tokens.length) {
      const isTag = tokenIndex % 2 === 1;
      const token = tokens[tokenIndex++] ?? '';
      if (isTag && endTags.includes(token)) return { nodes, endTag: token };
      nodes.push(isTag ? parseTag(token) : { kind: 'markup', text: token });
    }
    if (endTags.length > 0) throw new Error(`Unclosed block: expected {{${endTags[0]}}}`);
    return { nodes };
  }

  function parseTag(tag: string): BodyNode {
    const [name, argument = '', ...otherArguments] = tag.split(' ');
    if (name === 'sum')
      return { kind: 'sum', operands: [argument, ...otherArguments].map(parseSumOperand) };
    if (name === '#each')
      return { kind: 'each', key: argument, children: parseUntil(['/each']).nodes };
    if (name !== '#if') return parsePlaceholder(tag);
    const [key = '', values] = argument.split('=');
    const { nodes: children, endTag } = parseUntil(['/if', 'else']);
    const elseChildren = endTag === 'else' ? parseUntil(['/if']).nodes : [];
    return { kind: 'if', key, values: values?.split(','), children, elseChildren };
  }

  return parseUntil([]).nodes;
}
