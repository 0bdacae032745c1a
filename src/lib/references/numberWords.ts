const UNITS =
  `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

const VALUES = new Map([
  ...UNITS.map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, (index + 2) * 10] as const),
]);

const NUMBER_WORD = `(?:${[...VALUES.keys()].join('|')})\\b`;
const SPELT_NUMBER_PATTERN = new RegExp(
  `(?<=(?:section|order|rule) )${NUMBER_WORD}(?: hundred\\b(?:(?: and)? ${NUMBER_WORD})?)?(?:(?<=ty)[ -]${NUMBER_WORD})?`,
  'g',
);

/** Turns "section thirty-six" into "section 36". `text` must be in lower case. */
export function replaceNumberWords(text: string): string {
  return text.replace(SPELT_NUMBER_PATTERN, (words) =>
    String(
      words
        .split(/[ -]/)
        .reduce(
          (total, word) => (word === 'hundred' ? total * 100 : total + (VALUES.get(word) ?? 0)),
          0,
        ),
    ),
  );
}
