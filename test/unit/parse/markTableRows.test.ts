import { markTableRows } from '../../../pipeline/parse/markUnmarkedLines';

const ROWS = ['Kite | Fee', 'Box | 5', 'Sled | 6', 'Delta | 7'];

function markTexts(texts) {
  return markTableRows(texts.map((text) => ({ text, headingLevel: 0 }))).map(({ text }) => text);
}

test.each(['and its string.', '8'])(
  'keeps lines unchanged before the cell remainder %j',
  (text) => {
    expect(markTexts([...ROWS, text])).toEqual([...ROWS, text]);
  },
);
