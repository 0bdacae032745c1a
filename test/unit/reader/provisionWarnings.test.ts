import { listProvisionWarnings } from '@/lib/reader/provisionWarnings';

const RANGE_WARNING = 'Sections 92 to 105 (kites) and 136 to 146 (box kites) are misread.';
const RULE_WARNING = 'Order 17 Rule 18(4) and Order 58 Rule 2 have lost a word.';

test.each([
  ['Section 96', 'Section 96(2) has lost a word.'],
  ['Section 84B', 'In section 84B, “kite” may be a misprint.'],
  ['Section 92', RANGE_WARNING],
  ['Section 140', RANGE_WARNING],
  ['Section 146', RANGE_WARNING],
  ['Order LVIII Rule 2', RULE_WARNING],
  ['Rule 69', 'Rules 64, 69 and 77 are cut short.'],
])('%s selects the warning "%s"', (label, warning) => {
  expect(listProvisionWarnings([warning], { kind: 'provision', label })).toEqual([warning]);
});

test.each([
  ['Section 9', 'Section 96(2) has lost a word.'],
  ['Section 84', 'In section 84B, “kite” may be a misprint.'],
  ['Section 120', RANGE_WARNING],
  ['Order 17 Rule 2', RULE_WARNING],
  ['Section 2', 'Page 2 is missing.'],
])('%s does not select the warning "%s"', (label, warning) => {
  expect(listProvisionWarnings([warning], { kind: 'provision', label })).toEqual([]);
});
