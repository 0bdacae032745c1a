import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

/** Malformed input. A command prints its message without a stack trace. */
export class ContentError extends Error {}

export type ContentFile<Value> = { filePath: string; value: Value };

/** Throws one `ContentError` that lists every message, unless there is none. */
export function throwContentErrors(errorMessages: string[]): void {
  if (errorMessages.length > 0) throw new ContentError(errorMessages.join('\n'));
}

function parseJsonFile(filePath: string): unknown {
  try {
    return JSON.parse(readFileSync(filePath, 'utf8').replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new ContentError(`${filePath}: ${(error as Error).message}`);
  }
}

export function readContentFile<Value>(filePath: string, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(parseJsonFile(filePath));
  if (result.success) return result.data;
  const errorMessages = result.error.issues.map(
    (issue) => `${filePath}: ${z.core.toDotPath(issue.path) || '(root)'}: ${issue.message}`,
  );
  throw new ContentError(errorMessages.join('\n'));
}

/** Lists the files under `directory`, at any depth, in a platform-independent order. */
export function listFiles(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { withFileTypes: true })
    .sort((first, second) => (first.name < second.name ? -1 : 1))
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    });
}

/**
 * Reads every JSON file under `directory`. An absent directory has no files. The error lists every
 * malformed file with its cause.
 */
export function readContentDirectory<Value>(
  directory: string,
  schema: z.ZodType<Value>,
): ContentFile<Value>[] {
  const files: ContentFile<Value>[] = [];
  const errorMessages: string[] = [];
  for (const filePath of listFiles(directory).filter((name) => name.endsWith('.json'))) {
    try {
      files.push({ filePath, value: readContentFile(filePath, schema) });
    } catch (error) {
      if (!(error instanceof ContentError)) throw error;
      errorMessages.push(error.message);
    }
  }
  throwContentErrors(errorMessages);
  return files;
}
