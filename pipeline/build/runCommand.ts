import { ContentError } from './contentFiles';

function isUsageError(error: unknown): error is Error {
  return error instanceof Error && 'code' in error && /^ERR_PARSE_ARGS/.test(String(error.code));
}

/** Runs a command's body. Bad input prints its message alone, and a defect prints its stack. */
export async function runCommand(action: () => void | Promise<void>): Promise<void> {
  try {
    await action();
  } catch (error) {
    console.error(error instanceof ContentError || isUsageError(error) ? error.message : error);
    process.exitCode = 1;
  }
}
