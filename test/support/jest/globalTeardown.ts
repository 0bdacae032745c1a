import fs from 'node:fs';

import { getRunDirectory } from '../temporaryDirectories';

export default function deleteRunDirectory() {
  fs.rmSync(getRunDirectory(), { recursive: true, force: true });
}
