const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Lists the words one edit away from `word` that keep its first letter. */
export function listEdits(word: string): string[] {
  return [...word].flatMap((_, index) => {
    const start = word.slice(0, index + 1);
    const end = word.slice(index + 1);
    return [
      start + end.slice(1),
      start + end.slice(1, 2) + end.slice(0, 1) + end.slice(2),
      ...LETTERS.flatMap((letter) => [start + letter + end, start + letter + end.slice(1)]),
    ];
  });
}
