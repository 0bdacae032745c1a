import { cleanReferenceText, findProvisionLists, type ProvisionMention } from './findProvisions';

/** What the words after a provision's number say about its instrument. */
export type ReferenceScope =
  /** "of this Act". `noun` is in lower case: "act", "order", "rules". */
  | { kind: 'this'; noun: string }
  | { kind: 'principal' }
  /** `name` is as printed, with its year and chapter: "Evidence Act, 2011". */
  | { kind: 'named'; name: string }
  /** Nothing follows. */
  | { kind: 'implicit' }
  /** "thereof", "of that Act", "of the Schedule". */
  | { kind: 'unknown' };

export type TextReference = ProvisionMention & { scope: ReferenceScope };

const YEAR = '(?:18|19|20)\\d\\d';
const TITLE_WORD = "(?:\\(?[A-Z][\\w'’.-]*\\)?,?|of|and|for|the|in|on|to|&|etc\\.?\\)?)";
const TITLE_END = '(?:Act|Law|Rules|Decree|Code)(?! (?!Cap|CAP|No\\b|LFN|Laws)\\(?[A-Z])';
const TITLE = `(?=[A-Z])(?:${TITLE_WORD} ){1,20}?${TITLE_END}|Rules of Professional Conduct(?: for Legal Practitioners)?`;
const CONSTITUTION =
  'Constitution(?: of (?:the Federal Republic of )?Nigeria)?(?! of| \\((?!as |\\d))';
const ABBREVIATION = '[A-Z]{3,6}(?! (?:Act|Rules))';
const STATE_SUFFIX = ',? of [A-Z]\\w+(?: [A-Z]\\w+)? (?:State|Nigeria)';
const CHAPTER_SUFFIX = ',? \\(?(?:Cap|CAP)\\.? ?[A-Z]?\\.? ?\\d+';
const NAME_SUFFIX = `(?:${STATE_SUFFIX}|${CHAPTER_SUFFIX}|,? \\(?No\\.? ?\\d+\\)?|,? (?:of |\\()?${YEAR})*`;

const NAMED_PATTERN = new RegExp(
  `^,? (?:of )?(?:the )?((?:${YEAR} )?(?:${CONSTITUTION}|${TITLE}|${ABBREVIATION})\\b${NAME_SUFFIX})`,
);
const THIS_PATTERN = /^,? (?:respectively,? )?(?:of|to|in) (?:this|these) (\w+)/i;
const PRINCIPAL_PATTERN = /^,? of the principal (?:act|decree|law)\b/i;
const UNKNOWN_PATTERN =
  /^,? ?(?:respectively,? |\(?inclusive\)?,? )?(?:of\b|thereof|therein|to the\b|in (?:the|that)\b|\(|[\d.-]+\d|[A-Z]{2})/;
/** Joins "section 4" to "section 9 of the Police Act", whose instrument it shares. */
const JOINER_PATTERN = /^,? ?(?:(?:and|or|to|and\/or) )?(?:(?:of|in|under) )?$/;
const MAXIMUM_SCOPE_LENGTH = 250;

function parseScope(followingText: string): ReferenceScope {
  const noun = THIS_PATTERN.exec(followingText)?.[1];
  if (noun) return { kind: 'this', noun: noun.toLowerCase() };
  if (PRINCIPAL_PATTERN.test(followingText)) return { kind: 'principal' };
  const name = NAMED_PATTERN.exec(followingText)?.[1];
  if (name) return { kind: 'named', name };
  return { kind: UNKNOWN_PATTERN.test(followingText) ? 'unknown' : 'implicit' };
}

/** Finds every provision that running `text` mentions, in order. It resolves none of them. */
export function findReferences(text: string): TextReference[] {
  const lists = findProvisionLists(cleanReferenceText(text));
  const references: TextReference[] = [];
  let next: { start: number; scope: ReferenceScope } | null = null;

  for (const { start, end, mentions } of lists.reverse()) {
    const scope: ReferenceScope =
      next !== null && JOINER_PATTERN.test(text.slice(end, next.start))
        ? next.scope
        : parseScope(text.slice(end, end + MAXIMUM_SCOPE_LENGTH).replace(/\s+/g, ' '));
    references.push(...mentions.reverse().map((mention) => ({ ...mention, scope })));
    next = { start, scope };
  }
  return references.reverse();
}
