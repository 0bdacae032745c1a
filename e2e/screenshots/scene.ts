import fs from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';

import type { UserDataSeed } from '../../test/support/seedUserData';
import type { Phone, PhoneOptions } from '../support/openPhone';

/** One screen in one state. Each file in scenes/ exports `scenes: Scene[]`. */
export type Scene = UserDataSeed & {
  name: string;
  url: string;
  /** Brings the screen into the state to capture, and waits until that state is visible. */
  prepare: (
    page: Page,
    phone: Phone & { openAnotherPhone: (options?: PhoneOptions) => Promise<Phone> },
  ) => Promise<unknown>;
};

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

export function listFeatures(): string[] {
  return fs.readdirSync(SCENES_DIRECTORY).map((fileName) => path.basename(fileName, '.ts'));
}

export async function loadScenes(feature: string): Promise<Scene[]> {
  const sceneModule = await import(`./scenes/${feature}.ts`);
  return sceneModule.scenes;
}
