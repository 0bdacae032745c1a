type MarkerContext = {
  /** The label of the open lettered paragraph: "k". */
  previousLetter: string | undefined;
  /** The label of the innermost open list. */
  innermostLabel: string | undefined;
  /** The labels of the markers after this one, in order. */
  followingLabels: string[];
};

/** For each paragraph letter, the OCR misreadings that cannot be another item in that position. */
const UNAMBIGUOUS_MISREADINGS: Record<string, string[]> = {
  b: ['D'],
  c: ['C'],
  d: ['cl'],
  f: ['/'],
  j: ['J', '/'],
  k: ['K'],
  l: ['1', 'I', 'J', '/'],
  o: ['0', 'O'],
  p: ['P'],
  s: ['S'],
};
/** Misreadings that are also valid labels. Each is corrected only before the following letter. */
const AMBIGUOUS_MISREADINGS: Record<string, string[]> = {
  b: ['6', 'h'],
  f: ['j', 'J', 't', 'I', '1'],
  i: ['1', 'I', 'l'],
  j: ['f'],
  l: ['i'],
};

export function getNextLetter(letter: string): string {
  return String.fromCharCode(letter.charCodeAt(0) + 1);
}

/** Returns `marker`, or the marker that OCR misread as it: "(l)" for "(I)" after "(k)". */
export function correctMarker(marker: string, context: MarkerContext): string {
  const { previousLetter, innermostLabel, followingLabels } = context;
  const label = /^\((.+)\)$/.exec(marker)?.[1];
  if (label === undefined) return marker;
  const [nextLabel] = followingLabels;
  if (/^[1lI]$/.test(label) && nextLabel === 'ii' && previousLetter !== 'k') return '(i)';
  if (/^[lI]$/.test(label) && innermostLabel === undefined) return '(1)';

  const continuesInnermostList = label === getNextLetter(innermostLabel ?? '');
  const opensNestedList = nextLabel === 'ii' || nextLabel === 'II';
  if (previousLetter?.length !== 1 || continuesInnermostList || opensNestedList) return marker;
  const expectedLetter = getNextLetter(previousLetter);
  const isMisread =
    UNAMBIGUOUS_MISREADINGS[expectedLetter]?.includes(label) ||
    (AMBIGUOUS_MISREADINGS[expectedLetter]?.includes(label) &&
      followingLabels.find((following) => !/^[ivx]+$/.test(following)) ===
        getNextLetter(expectedLetter));
  return isMisread ? `(${expectedLetter})` : marker;
}
