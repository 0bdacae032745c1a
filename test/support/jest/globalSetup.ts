import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export default function createRunDirectory() {
  process.env.TEST_RUN_DIRECTORY = fs.mkdtempSync(path.join(os.tmpdir(), 'coram-test-'));
}
