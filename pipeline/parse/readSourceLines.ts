import type { CopyLayout, SourceLine } from './types';

/** Replaces an upstream note which says that text is missing. */
export const GAP_NOTICE = '[Text is missing here in the source copy.]';

const EDITORIAL_NOTE_PATTERN =
  /[[(]\s*(?:Editor(?:ial|['’]s) Note|NOTE:(?= ?\(| This Act has)|The text of this rule is missing)(?:[^[\]()]|\([^()]*\))*[\])]?/gi;
const GAP_NOTE_PATTERN = /not available|is missing/i;
const EDITORIAL_QUOTE_PATTERN = /^>(?! (?:I certify|Know ye|Do I understand))/i;
const TRAILER_PATTERN =
  /^(?:## Reference\s*$|Subscribe to our Newsletter|Previous [A-Z]{4}.* Next .* Home Page)/m;
const FRONT_MATTER_PATTERN = /^---\n[\s\S]*?\n---\n/;
const DETACHED_FULL_STOP_PATTERN = /^(\d{1,3}[A-Z]?)\n+\.(?= )/gm;
const NON_TEXT_PATTERN = /^(?:```.*|[-_=*|: ]*)$/;
const GAZETTE_TITLE = String.raw`[A-Z][^.;]{5,160}?(?:\.\)[^.;]{0,60}?)?Act,? \d{4}`;
const GAZETTE_HEADER_PATTERN = new RegExp(
  [
    String.raw`(?:A ?\d+ \d{4} No\. ?\d+|\d{4} No\. ?\d+ A ?\d+)(?: ${GAZETTE_TITLE})?`,
    String.raw`^\d{4} No\. ?\d+ ${GAZETTE_TITLE}(?: A ?\d+)?$`,
    String.raw`^\d{4} No\. ?\d+ (?:[A-Z][a-z]+ |and |of ){2,9}Act,(?: \d{4})?`,
  ].join('|'),
  'g',
);
const TITLE_FIRST_HEADER_PATTERN = new RegExp(
  String.raw`^${GAZETTE_TITLE} (?:A ?\d+ \d{4} No\. ?\d+|\d{4} No\. ?\d+ A ?\d+)`,
);

/**
 * Spaces at which PDF extraction ran two structural elements together, as pairs of what follows
 * and what precedes. The lookahead is tested first because it is far cheaper.
 */
const RUN_IN_PATTERN = new RegExp(
  [
    ['An Act (?:to|for) |AN ACT TO |ENACTED by|ARRANGEMENT OF [A-Z]', '(?<!Bill [Ff]or|BILL FOR)'],
    ['A Bill [Ff]or An Act|EXPLANATORY MEMORANDUM|SUBSIDIARY LEGISLATION', '(?<!LIST OF|NO)'],
    [
      String.raw`(?:PART|CHAPTER|ORDER) ?[IVXLl\d]+\b`,
      String.raw`(?:[.\]_—-]|SECTIONS?|Section ?:)`,
    ],
    [String.raw`(?:[A-Z]+(?:ST|ND|RD|TH) )?SCHEDULES?\b`, String.raw`[.\]_]`],
    [String.raw`(?:PART|CHAPTER) [IVXL\d]+\b`, '^(?:PART|CHAPTER) [^.]{1,150}'],
    [
      String.raw`[1Il]\. ?[A-Z(—]`,
      String.raw`(?:SECTIONS?|Sections? ?:|ment\.? ?\]|Nigeria ?[—:-])`,
    ],
    [String.raw`\d{1,3}\. ?[—–-] ?\(1\)`, '[.;]'],
    ['[A-Z][a-z]', String.raw`^\[[^\]]{1,60}\.\]`],
    [
      '(?:I,? )?(?:CERTIFY|certify),? (?:IN ACCORDANCE|in accordance) (?:WITH|with) (?:SECTION|section) 2',
      '[^I,]',
    ],
  ]
    .map(([following, preceding]) => ` (?=${following})(?<=${preceding} )`)
    .join('|'),
);

function removeMarkup(text: string): string {
  if (!/^[>#-]|[<*_\\]|\]\(/.test(text)) return text;
  return text
    .replace(/^(?:> ?|#{1,6} +|- (?=\S))/, '')
    .replace(/<\/?(?:a|br|sup|sub|u|b|i)\b[^>]*>/g, ' ')
    .replace(/\[([^\]]*)\]\((?:#|https?:|\.\.?\/)[^)]*\)/g, '$1')
    .replace(/\*\*([^*]+)\*\*/g, '$1')
    .replace(/(?<![\w*])([*_])(?=[^\s*_])([^*_]*[^\s*_])\1(?![\w*])/g, '$2')
    .replace(/\\([_*.[\]#|-])/g, '$1');
}

function normaliseCharacters(text: string): string {
  return text
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/[\u00ad\u200b\ufeff\ufffd]/g, '')
    .replace(/[\p{Cc}\u00a0]/gu, ' ')
    .replace(/\s{2,}/g, ' ')
    .replace(/([._…])\1{11,}/g, (run) => run.slice(0, 12))
    .trim();
}

/** Rejoins "enforce- ment" when the same text also prints "enforcement". */
function joinHyphenatedWords(text: string): string {
  const lowercaseText = text.toLowerCase();
  let vocabulary: Set<string> | undefined;
  return text.replace(/\b([A-Za-z]{2,})[-\u2010]\s+([a-z]{2,})/g, (match, head, tail) => {
    vocabulary ??= new Set(lowercaseText.match(/[a-z]+/g));
    const word = `${head}${tail}`;
    // U+2010 follows a list's opening words too, but a list item starts with its marker.
    const isFragment = match.includes('\u2010') && !/^(?:and|or|the|to|in|of|an)$/.test(tail);
    return vocabulary.has(word.toLowerCase()) ||
      (isFragment && !lowercaseText.includes(` ${head.toLowerCase()} `))
      ? word
      : match;
  });
}

/** Returns the non-blank lines of a copy without markup, running headers or editors' notes. */
export function readSourceLines(layout: CopyLayout, sourceText: string): SourceLine[] {
  const isPdfText = layout === 'unit_markers' || layout === 'plain_text';
  const [content = ''] = sourceText
    .replace(/\r\n?/g, '\n')
    .replace(FRONT_MATTER_PATTERN, '')
    .replace(/<!--.*?-->/g, '')
    .replace(DETACHED_FULL_STOP_PATTERN, '$1.')
    .split(TRAILER_PATTERN);

  const lines: SourceLine[] = [];
  for (const rawLine of (isPdfText ? joinHyphenatedWords(content) : content).split('\n')) {
    const trimmedLine = rawLine.trim();
    if (trimmedLine === '' || EDITORIAL_QUOTE_PATTERN.test(trimmedLine)) continue;
    const headingLevel = /^(#{1,6}) /.exec(trimmedLine)?.[1]?.length ?? 0;
    let text = normaliseCharacters(removeMarkup(trimmedLine)).replace(
      EDITORIAL_NOTE_PATTERN,
      (note) => (GAP_NOTE_PATTERN.test(note) ? GAP_NOTICE : ''),
    );
    if (isPdfText && /\d{4} No\./.test(text)) {
      text = text.replace(TITLE_FIRST_HEADER_PATTERN, '').replace(GAZETTE_HEADER_PATTERN, '');
    }
    const isSplittable = isPdfText && headingLevel === 0;
    for (const part of isSplittable ? text.split(RUN_IN_PATTERN) : [text]) {
      if (!NON_TEXT_PATTERN.test(part)) lines.push({ text: part.trim(), headingLevel });
    }
  }
  return lines;
}
