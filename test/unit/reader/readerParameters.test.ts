import { parseReaderParameters } from '@/lib/reader/readerParameters';

test('malformed route parameters are dropped', () => {
  expect(
    parseReaderParameters({ documentId: 'act', pinpoint: '6c', highlight: ['a', 'b'], mode: 'x' }),
  ).toEqual({ documentId: 'act', isExactPhrase: false });
});
