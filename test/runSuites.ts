import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { getChromiumPath } from '../dev/node/chromium';
import { runServerStatement } from './support/postgres';

type Suite = { projects: string[]; jestOptions?: string[]; checkPrerequisite?: () => unknown };
type SuiteResult = { passedCount: number; failedCount: number; error?: string };

async function checkPostgres() {
  await runServerStatement('SELECT 1').catch((error) => {
    throw new Error(
      `PostgreSQL is unreachable: cause=${error.message || error.code}. Start the local server ` +
        'with a role for your user (sudo -u postgres createuser --createdb "$USER"), or set ' +
        'DATABASE_URL to a server on which your role can create databases.',
    );
  });
}

const SUITES: Suite[] = [
  { projects: ['unit'] },
  { projects: ['screens-ios', 'screens-android'] },
  // Parallel workers would each export the preview.
  { projects: ['browser'], jestOptions: ['--runInBand'], checkPrerequisite: getChromiumPath },
  { projects: ['server'], checkPrerequisite: checkPostgres },
];

function runJest({ projects, jestOptions = [] }: Suite, reportPath: string): SuiteResult {
  const jestArguments = [
    require.resolve('jest/bin/jest'),
    ...process.argv.slice(2),
    ...jestOptions,
    '--passWithNoTests',
    '--json',
    `--outputFile=${reportPath}`,
    '--selectProjects',
    ...projects,
  ];
  const { status } = spawnSync(process.execPath, jestArguments, { stdio: 'inherit' });
  if (!fs.existsSync(reportPath)) throw new Error(`Jest wrote no report: exitCode=${status}`);

  const report = JSON.parse(fs.readFileSync(reportPath, 'utf8'));
  // A test file that fails to load has no failed tests of its own, so it counts as one.
  const failedCount = report.numFailedTests + report.numRuntimeErrorTestSuites;
  return {
    passedCount: report.numPassedTests,
    failedCount: Math.max(failedCount, status === 0 ? 0 : 1),
  };
}

async function runSuite(suite: Suite): Promise<SuiteResult> {
  const { projects, checkPrerequisite } = suite;
  const reportDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'coram-report-'));
  try {
    await checkPrerequisite?.();
    return runJest(suite, path.join(reportDirectory, 'report.json'));
  } catch (error) {
    return { passedCount: 0, failedCount: 1, error: `${projects}: ${(error as Error).message}` };
  } finally {
    fs.rmSync(reportDirectory, { recursive: true });
  }
}

async function runSuites() {
  const results: SuiteResult[] = [];
  for (const suite of SUITES) results.push(await runSuite(suite));

  for (const { error } of results) if (error) console.error(error);
  const passedCount = results.reduce((sum, result) => sum + result.passedCount, 0);
  const failedCount = results.reduce((sum, result) => sum + result.failedCount, 0);
  console.log(`${passedCount} passed, ${failedCount} failed`);
  process.exitCode = failedCount === 0 ? 0 : 1;
}

void runSuites();
