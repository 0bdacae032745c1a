const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`´‘’ʻʼʾʿ]/g;
const HOOKED_LETTERS = /[ɓɗƙƴ]/g;
const PLAIN_LETTERS: Record<string, string> = { ɓ: 'b', ɗ: 'd', ƙ: 'k', ƴ: 'y' };

/** Returns `text` in lower case, without tone marks, underdots, Hausa hooks or apostrophes. */
export function foldText(text: string): string {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(HOOKED_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}
