import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';

import { PROJECT_DIRECTORY } from '../../../pipeline/build/directories';

export type ServerProcess = Awaited<ReturnType<typeof startListeningProcess>>;

/** Runs a TypeScript file, and resolves once it prints "listening at <url>". */
export async function startListeningProcess(scriptPath: string, settings: Record<string, string>) {
  const childProcess = spawn(process.execPath, ['--import', 'tsx', scriptPath], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exitPromise = once(childProcess, 'close');
  const logLines: string[] = [];
  childProcess.stderr.on('data', (data) => logLines.push(String(data)));

  const url = await new Promise<string>((resolve, reject) => {
    readline.createInterface({ input: childProcess.stdout }).on('line', (line) => {
      logLines.push(line);
      const match = /listening at (http:[^"]+)/.exec(line);
      if (match) resolve(match[1]!);
    });
    void exitPromise.then(([exitCode]) =>
      reject(new Error(`Process exited: exitCode=${exitCode}, output=${logLines.join('\n')}`)),
    );
  });

  return {
    url,
    processId: childProcess.pid!,
    logLines,
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      childProcess.kill(signal);
      return (await exitPromise)[0];
    },
  };
}

/** Runs the production server on a free loopback port. `settings` are its environment variables. */
export async function startServerProcess(
  editionDirectories: string[],
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const editionsDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'coram-editions-'));
  const deleteDirectory = () => fs.rmSync(editionsDirectory, { recursive: true, force: true });
  editionDirectories.forEach((directory, index) =>
    fs.symlinkSync(path.resolve(directory), path.join(editionsDirectory, String(index))),
  );
  const defaults = { HOST: '127.0.0.1', PORT: '0', EDITIONS_DIRECTORY: editionsDirectory };
  try {
    const server = await startListeningProcess('server/main.ts', { ...defaults, ...settings });
    return { ...server, stop: (signal) => server.stop(signal).finally(deleteDirectory) };
  } catch (error) {
    deleteDirectory();
    throw error;
  }
}
