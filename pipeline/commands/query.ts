import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { JURISDICTIONS } from '@contracts/jurisdictions';

import { runAssistantQuery } from '../assistant/runAssistantQuery';
import { ContentError } from '../build/contentFiles';
import { DATABASE_FILE_NAME, OUTPUT_DIRECTORY } from '../build/directories';
import { runCommand } from '../build/runCommand';
import type { QueryMode } from '../search/queryOutput';
import { runSearchQuery } from '../search/runSearchQuery';
import { openNodeDatabase } from '../sqlite/openNodeDatabase';

const MODES = new Map<string, QueryMode>([
  ['search', runSearchQuery],
  ['assistant', runAssistantQuery],
]);

const USAGE = `Usage: npm run content:query -- <${[...MODES.keys()].join('|')}> [--phrase] [--home-state <State>] [--output <directory>]
Reads one query a line from standard input, and writes one JSON line for each.`;

void runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      phrase: { type: 'boolean', default: false },
      'home-state': { type: 'string' },
      output: { type: 'string' },
    },
  });
  const runQuery = MODES.get(positionals.join(' '));
  if (runQuery === undefined) throw new ContentError(USAGE);
  const stateName = values['home-state']?.toLowerCase();
  const homeState = JURISDICTIONS.find((name) => name.toLowerCase() === stateName) ?? null;
  if (stateName !== undefined && homeState === null) {
    throw new ContentError(
      `Unknown --home-state "${values['home-state']}": expected one of ${JURISDICTIONS.join(', ')}`,
    );
  }

  const outputDirectory = path.resolve(values.output ?? OUTPUT_DIRECTORY);
  const databasePath = path.join(outputDirectory, DATABASE_FILE_NAME);
  if (!existsSync(databasePath)) {
    throw new ContentError(
      `No library at databasePath=${databasePath}. Run "npm run content:build" first.`,
    );
  }

  const library = openNodeDatabase(databasePath);
  for await (const query of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const output = await runQuery(library, query, { isExactPhrase: values.phrase, homeState });
    console.log(JSON.stringify({ query, ...output }));
  }
  await library.close();
});
