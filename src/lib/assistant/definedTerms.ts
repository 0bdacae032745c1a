const DEFINED_TERM_PATTERN =
  /^\t*(?:\(\w+\)\t)?(?:(?:In|For the purposes? of) [^"“\n]{1,60})?["“‘']([^"”\n]{2,60})["”’'][^\n.]{0,60}?\b(?:means|includes)\b/gm;

/** Lists the expressions that `body` defines in the form `"worker" means`. */
export function listDefinedTerms(body: string): string[] {
  return [...body.matchAll(DEFINED_TERM_PATTERN)].map(([, term = '']) => term);
}
