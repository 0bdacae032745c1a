import { spawnSync } from 'node:child_process';

import { getFixtureLibraryDirectory } from '../../support/fixtureLibrary';

function runQueryCommand(commandArguments, input = '') {
  const nodeArguments = ['--import', 'tsx', 'pipeline/commands/query.ts', ...commandArguments];
  return spawnSync(process.execPath, nodeArguments, { input, encoding: 'utf8' });
}

test('writes one JSON line for each query, with the whole body for a reference', () => {
  const commandArguments = ['search', '--output', getFixtureLibraryDirectory()];
  const { stdout } = runQueryCommand(commandArguments, 's.2A APA\r\n\ns 99 APA');

  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    {
      query: 's.2A APA',
      results: [
        {
          type: 'act',
          documentTitle: 'Airship Passengers Act',
          year: 2001,
          status: 'amended',
          sectionNumber: '2A',
          heading: 'Electronic tickets',
          text: 'A ticket produced by a computer is evidence of the fare paid.',
        },
      ],
    },
    { query: '', results: [] },
    { query: 's 99 APA', results: [], notices: [expect.stringContaining('Section 99 not found')] },
  ]);
});

test('an unknown mode prints the usage and fails', () => {
  expect(runQueryCommand(['serch'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Usage'),
  });
});
