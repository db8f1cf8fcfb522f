import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH: set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  // Without hinting, text has the widths that it has on a phone.
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--font-render-hinting=none', '--disable-gpu'],
  });
}
