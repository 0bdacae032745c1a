const GAZETTE_TITLE = String.raw`[A-Z][^.;]{5,160}?(?:\.\)[^.;]{0,60}?)?Act,? \d{4}`;
const GAZETTE_HEADER_PATTERN = new RegExp(
  [
    String.raw`(?:A ?\d+ \d{4} No\. ?\d+|\d{4} No\. ?\d+ A ?\d+)(?: ${GAZETTE_TITLE})?`,
    String.raw`^\d{4} No\. ?\d+ ${GAZETTE_TITLE}(?: A ?\d+)?$`,
    String.raw`^\d{4} No\. ?\d+ (?:[A-Z][a-z]+ |and |of ){2,9}Act,(?: \d{4})?`,
    String.raw`^20\d\d No\. ?[\dIl]{1,2} [A-Z]\S+ (?:\S+ ){2,6}Act[,.] ?2\S{3}`,
    String.raw`^(?:A ?\d+ )?20\d\d No\. ?[\dIl ]{1,4}$`,
  ].join('|'),
  'g',
);
const TITLE_FIRST_HEADER_PATTERN = new RegExp(
  String.raw`^${GAZETTE_TITLE} (?:A ?\d+ \d{4} No\. ?\d+|\d{4} No\. ?\d+ A ?\d+)`,
);

// A page of the Laws of the Federation ends "K1 - 4 [Issue 1]", and the next starts "CAP. K1 Kites Act".
const LFN_PAGE = String.raw`\b[A-Z1]\d{1,3} ?-(?: ?[\dIS\]\\]{1,3}(?!\w))?`;
const LFN_ISSUE = String.raw`\[Issue (?:${LFN_PAGE} )?[\dIl][\])(Jj1I]`;
const LFN_CHAPTER = String.raw`CAP\. ?[A-Z1][\dSlJ]{1,3}(?: [A-Z][^.;]{3,160}?\bAct\b)?`;
const PAGE_HEADER_PATTERN = new RegExp(
  [
    String.raw`(?:${LFN_PAGE} )?${LFN_ISSUE}(?: ${LFN_PAGE})?(?: ${LFN_CHAPTER})?`,
    String.raw`^(?:[A-Z1]\d{1,3} ?- ?\d{1,3} )?CAP\. ?[A-Z1][\dS]{1,3}$`,
    String.raw`^(?:continued on page )?[A-Z]\d{1,3} - ?\d{1,3}$`,
    // OCR reads the 1 of a chapter as a letter: "KI3 - 4 CAP. Kl3 Kites Act".
    String.raw`(?:\(Issue I[I\]] )?\b[A-Z][Il]\d ?-(?: ?(?:\d{1,2}|II)\b| \[Issue I J)(?: ${LFN_ISSUE})?(?: CAP\. ?\w{2,4} [A-Z][^.;]{3,160}?\bAct\b)?`,
    String.raw`${LFN_PAGE} \(Issue II ${LFN_CHAPTER}`,
    // What a browser adds to a printed page, and a scanner to a scanned one.
    String.raw`\d\d?/\d\d?/\d{4} [^.]{5,200} https?://\S+`,
    String.raw`\bCOPYRIGHT © \d{4}.*`,
    String.raw`Scanned (?:with|by) Ca ?m ?Sca ?nner`,
    String.raw`^Page \d+(?: of \d+)?$`,
  ].join('|'),
  'g',
);
const PAGE_HEADER_HINT_PATTERN = /\[Issue |\d - ?\d|[Il]\d ?-|CAP\.|https?:|©|Scanned |^Page /;

/** Returns a line without the running headers and footers of the printed page. */
export function removeRunningHeaders(line: string, isPdfText: boolean): string {
  let text = line;
  if (isPdfText && /\d{4} No\./.test(text)) {
    text = text.replace(TITLE_FIRST_HEADER_PATTERN, '').replace(GAZETTE_HEADER_PATTERN, '');
  }
  return PAGE_HEADER_HINT_PATTERN.test(text)
    ? text.replace(PAGE_HEADER_PATTERN, '').replace(/ {2,}/g, ' ').trim()
    : text;
}

/**
 * Removes the second line of a two-line running header, "(Licensing) Act, 2020", where it appears
 * without the word that precedes it in the title on the first line of `text`.
 */
export function removeTitleFragments(text: string): string {
  const [, precedingWord, fragment] = /^# .*?(\S+) (\([^()\n]+\) Act, \d{4})\n/.exec(text) ?? [];
  if (precedingWord === undefined || fragment === undefined) return text;
  return text.replaceAll(fragment, (match, offset: number) => {
    const precedingText = text.slice(Math.max(0, offset - 40), offset);
    return precedingText.toLowerCase().includes(precedingWord.toLowerCase()) ? match : '';
  });
}
