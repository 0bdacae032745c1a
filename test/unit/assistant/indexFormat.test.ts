import { decodePostings, encodePostings } from '@/lib/assistant/indexFormat';

test('decodes the postings that it encoded, for gaps of one to three bytes', () => {
  const postings = [1, 31, 128, 1, 256, 7, 70_000, 12];
  const decoded = [];

  decodePostings(encodePostings(postings), (rowId, impact) => decoded.push(rowId, impact));

  expect(decoded).toEqual(postings);
});
