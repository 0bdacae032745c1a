import { rmSync } from 'node:fs';

import {
  checkSectionRecall,
  createReport,
  parseMinimumRecall,
} from '../../../pipeline/report/createReport';
import { createBuildOptions } from './buildInputs';

test('counts the instruments of the built database', () => {
  expect(createReport(createBuildOptions()).summary).toMatchObject({
    actCount: 7,
    actWithTextCount: 6,
    courtRuleCount: 2,
    repealedCount: 1,
    sectionRecall: 1,
  });
});

test('does not measure sectionRecall without the corpus', () => {
  const options = createBuildOptions();
  rmSync(options.corpusDirectory, { recursive: true });
  expect(createReport(options).summary).toMatchObject({ actWithTextCount: 0, sectionRecall: null });
});

test('rejects a sectionRecall below the minimum', () => {
  expect(() => checkSectionRecall(0.979, 0.98)).toThrow('below minimumRecall=0.98');
});

test.each([0.98, 1, null])('accepts sectionRecall=%s against a minimum of 0.98', (recall) => {
  expect(() => checkSectionRecall(recall, 0.98)).not.toThrow();
});

test.each(['', 'high', '98', '-1'])('rejects --minimum-recall "%s"', (argument) => {
  expect(() => parseMinimumRecall(argument)).toThrow('a number from 0 to 1');
});
