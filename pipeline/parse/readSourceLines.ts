import { markCrossheadings, markTableRows } from './markUnmarkedLines';
import { removeRunningHeaders, removeTitleFragments } from './removeRunningHeaders';
import type { CopyLayout, SourceLine } from './types';

/** Replaces an upstream note which says that text is missing. */
export const GAP_NOTICE = '[Text is missing here in the source copy.]';

const EDITORIAL_NOTE_PATTERN =
  /[[(]\s*(?:Editor(?:ial|['’]s) Note|NOTE:(?= ?\(| This Act has)|The text of this rule is missing)(?:[^[\]()]|\([^()]*\))*[\])]?/gi;
const GAP_NOTE_PATTERN = /not available|is missing/i;
const EDITORIAL_QUOTE_PATTERN = /^>(?! (?:I certify|Know ye|Do I understand))/i;
const TRAILER_PATTERN =
  /^(?:## Reference\s*$|\*\*Provenance:|Subscribe to our Newsletter|Previous [A-Z]{4}.* Next .* Home Page)/m;
const FRONT_MATTER_PATTERN = /^---\n[\s\S]*?\n---\n/;
const DETACHED_FULL_STOP_PATTERN = /^(\d{1,3}[A-Z]?)\n+\.(?= )/gm;
/** A number that wrapped after "Form", which the copy's editor marked as the start of a rule. */
const FALSE_RULE_HEADING_PATTERN = /(?<= Form)\n+(?:<a .*\n)?#+ Rule (\d+)$/gm;
/** The last words of "shall be in Form 3", which the copy's editor marked as the start of a form. */
const FALSE_FORM_HEADING_PATTERN = /(?<= (?:in|and|or))\n+(?:<a .*\n)?#+ (FORM \d+\S*)$/gm;
/** A suffix that kept the hyphen of the printed line's end: "Disqualifica-tion". */
const DETACHED_SUFFIX_PATTERN = /(?<=[a-z]{3})-(?=(?:tion|sion|ment)s?\b)/g;
const NON_TEXT_PATTERN = /^(?:```.*|[-_=*|: ]*)$/;
/** OCR reads the brackets of "24.—(1)" and "(a)" as "{" and "<". */
const MISREAD_OPENING_PATTERN = /^(\d{1,3})(?:[.,][-—~ ]*|[-—~]+ ?)[({<] ?[1lI] ?\)(?= ?[A-Z])/;
const MISREAD_BRACKET_PATTERN = /^[{<](?= ?(?:\d{1,2}|[a-zI]) ?\))/;
/** OCR reads "(1)" after a heading as "Cl)". */
const MISREAD_FIRST_MARKER_PATTERN = /(?<=^|[a-z.] )C[l1I]\)(?= [A-Z])/;
/** OCR reads the opening bracket of "(d)" as "C". */
const MISREAD_LETTER_MARKER_PATTERN = /(?<=^|; (?:and |or )?)C(?=[a-h]\) [a-z])/g;
/** "1)" and "a.", which have no pinpoint until they are bracketed. */
const UNBRACKETED_MARKER_PATTERN = /^(?:(\d{1,2})\)(?= [A-Z])|([a-z]|[ivx]{2,4})\.(?= ))/;
const HYPHENATED_PREFIX_PATTERN = /^(?:non|sub|self|semi|anti|vice|co|geo|socio)$/i;

/**
 * Spaces at which PDF extraction ran two structural elements together, as pairs of what follows
 * and what precedes. The lookahead is tested first because it is far cheaper.
 */
const RUN_IN_PATTERN = new RegExp(
  [
    [
      'An Act (?:to|for) |AN ACT TO |ENACTED b[yY]|ARRANGEMENT OF [A-Z]',
      '(?<!Bill [Ff]or|BILL FOR)',
    ],
    ['Arrangement of Sections', String.raw`\d{4}`],
    ['A Bill [Ff]or An |EXPLANATORY MEMORANDUM|SUBSIDIARY LEGISLATION', '(?<!LIST OF|NO)'],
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

/** The space before "97B. Whoever" in the last line of section 97A. */
const RUN_IN_INSERTED_SECTION_PATTERN = / (?=\d{1,3}[A-H]\. [A-Z])(?<=[a-z]{4}\. )/;

function removeMarkup(text: string): string {
  if (!/^[>#-]|[<*_\\]|\]\(/.test(text)) return text;
  return text
    .replace(/^(?:> ?|#{1,6} +|- (?=\S))/, '')
    .replace(/<\/?(?:a|br|sup|sub|u|b|i)\b[^>]*>/g, ' ')
    .replace(/\[([^\]]*)\]\((?:#|https?:|\.\.?\/)[^)]*\)/g, '$1')
    .replace(/\*\*([^*]+)\*\*/g, '$1')
    .replace(/(?<![\w*])([*_])(?=[^\s*_])([^*_]*[^\s*_])\1(?![\w*])/g, '$2')
    .replace(/\\([_*.[\]#|`-])/g, '$1')
    .replace(/(?<=[.,;:])\\$/, '');
}

function normalizeCharacters(text: string): string {
  return text
    .replace(/[\u2010\u2011]/g, '-')
    .replace(/[\u00ad\u200b\ufeff\ufffd]/g, '')
    .replace(/[\p{Cc}\u00a0]/gu, ' ')
    .replace(/\s{2,}/g, ' ')
    .replace(/([._…])\1{11,}/g, (run) => run.slice(0, 12))
    .trim();
}

/** Rejoins "enforce- ment" when the same text prints "enforcement", or prints neither half alone. */
function joinHyphenatedWords(text: string): string {
  const brokenWordPattern = /\b([A-Za-z]{2,})[-\u2010]\s+([a-z]{2,})/g;
  const lowercaseText = text.toLowerCase();
  let vocabulary: Set<string> | undefined;
  return text.replace(brokenWordPattern, (match, head: string, tail: string) => {
    vocabulary ??= new Set(lowercaseText.replace(brokenWordPattern, '').match(/[a-z]+/g));
    const word = `${head}${tail}`;
    const isHeadFragment = !lowercaseText.includes(` ${head.toLowerCase()} `);
    // U+2010 follows a list's opening words too, but a list item starts with its marker.
    const isTailFragment = match.includes('\u2010')
      ? !/^(?:and|or|the|to|in|of|an)$/.test(tail)
      : !vocabulary.has(tail) && !HYPHENATED_PREFIX_PATTERN.test(head);
    return vocabulary.has(word.toLowerCase()) || (isHeadFragment && isTailFragment) ? word : match;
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
    .replace(FALSE_RULE_HEADING_PATTERN, ' $1.')
    .replace(FALSE_FORM_HEADING_PATTERN, ' $1')
    .replace(DETACHED_SUFFIX_PATTERN, '')
    .split(TRAILER_PATTERN);
  let cleanContent = isPdfText ? joinHyphenatedWords(content) : content;
  if (layout === 'normalized') cleanContent = removeTitleFragments(content);

  const lines: SourceLine[] = [];
  for (const rawLine of cleanContent.split('\n')) {
    const trimmedLine = rawLine.trim();
    if (trimmedLine === '' || EDITORIAL_QUOTE_PATTERN.test(trimmedLine)) continue;
    const headingLevel = /^(#{1,6}) /.exec(trimmedLine)?.[1]?.length ?? 0;
    let text = normalizeCharacters(removeMarkup(trimmedLine)).replace(
      EDITORIAL_NOTE_PATTERN,
      (note) => (GAP_NOTE_PATTERN.test(note) ? GAP_NOTICE : ''),
    );
    text = removeRunningHeaders(text, isPdfText);
    if (layout === 'normalized') text = text.replace(UNBRACKETED_MARKER_PATTERN, '($1$2)');
    if (isPdfText) {
      text = text
        .replace(MISREAD_OPENING_PATTERN, '$1.—(1)')
        .replace(MISREAD_BRACKET_PATTERN, '(')
        .replace(MISREAD_FIRST_MARKER_PATTERN, '(1)')
        .replace(MISREAD_LETTER_MARKER_PATTERN, '(');
    }
    const runInPattern = isPdfText ? RUN_IN_PATTERN : RUN_IN_INSERTED_SECTION_PATTERN;
    for (const part of headingLevel === 0 ? text.split(runInPattern) : [text]) {
      if (!NON_TEXT_PATTERN.test(part)) lines.push({ text: part.trim(), headingLevel });
    }
  }
  return layout === 'normalized' ? markCrossheadings(markTableRows(lines)) : lines;
}
