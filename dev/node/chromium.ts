import { type Browser, chromium } from 'playwright-core';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumPath(): string {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium not found: candidates=${candidates.join(',')}. ` +
        'Install Chromium, or set CHROMIUM_PATH to the Chromium or Chrome executable.',
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: getChromiumPath(), args: ['--disable-gpu'] });
}
