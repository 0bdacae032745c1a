import { scoreClauses } from '@/lib/assistant/scoreClauses';
import { splitClauses } from '@/lib/assistant/splitClauses';
import { extractTerms } from '@/lib/assistant/terms';

function findBestPinpoint(words, texts, { summary = '', keywords = [], ...flags } = {}) {
  const terms = extractTerms(words);
  const concepts = terms.map((term) => ({
    weight: 1 / terms.length,
    alternatives: [{ term, strength: 1 }],
  }));
  const clauses = splitClauses(texts.map((text, index) => `(${index + 1})\t${text}`).join('\n'));
  const scores = scoreClauses(
    { concepts, answerPattern: null, ...flags },
    { section: { heading: 'Kites' }, summary, keywords },
    clauses,
  );
  return clauses[scores.indexOf(Math.max(...scores))].pinpoint;
}

test('a word of one clause outweighs a word of the heading', () => {
  expect(findBestPinpoint('kite night', ['A kite is free.', 'The night is closed.'])).toBe('(2)');
});

test('a word of the summary counts for the clause that the summary restates', () => {
  const texts = ['A drum shall be muffled.', 'A string shall not exceed ten metres.'];
  const summary = 'A drum must be muffled. The twine or string is ten metres at most.';

  expect(findBestPinpoint('twine', texts, { summary })).toBe('(2)');
});

test('a word that only the keywords have selects the clause that the summary states first', () => {
  const texts = [
    'The Warden shall keep a register of every flight made in each district by any flyer.',
    'No person shall sever a string.',
  ];
  const guide = { summary: 'Nobody may sever a string.', keywords: ['snipped my twine'] };

  expect(findBestPinpoint('flyer snipped twine string', texts, guide)).toBe('(2)');
});

test('a question that reports a failure selects the clause about failing', () => {
  const texts = ['A flyer shall give a signal.', 'A flyer who fails to give a signal is fined.'];

  expect(findBestPinpoint('signal', texts, { isAboutFailure: true })).toBe('(2)');
});

test('a request for a definition selects a subsection that opens with "In this section"', () => {
  const texts = ['No gale is safe.', 'In this section "gale" means a wind that bends a tall tree.'];

  expect(findBestPinpoint('gale', texts, { isDefinitionRequest: true })).toBe('(2)');
});
