import { readdirSync } from 'node:fs';
import path from 'node:path';
import { reportProblems } from '../../scripts/reportProblems';
import {
  startPreviewEnvironment,
  type PreviewEnvironment,
} from '../e2e/support/startPreviewEnvironment';
import { findControlProblems } from './findControlProblems';
import type { Scene } from './scene';

const SCENES_DIRECTORY = path.resolve('test/screenshots/scenes');
const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_MS = 450;
const THEME_SWITCH_MS = 450;
const VARIANTS = [
  { language: 'en', viewport: { width: 390, height: 844 } },
  { language: 'de', viewport: { width: 320, height: 568 } },
] as const;

/** Returns the errors, console warnings and inaccessible controls that occurred. */
async function runScene(
  environment: PreviewEnvironment,
  area: string,
  scene: Scene,
  { language, viewport }: (typeof VARIANTS)[number],
): Promise<string[]> {
  const device = await environment.openDevice(language, {
    viewport,
    deviceScaleFactor: 2,
  });
  const { page, consoleProblems } = device;
  const sceneProblems: string[] = [];

  async function captureScreen(name: string) {
    const pathPrefix = path.join(OUTPUT_DIRECTORY, area, `${name}.${language}`);
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `${pathPrefix}.light.png` });
    for (const problem of await findControlProblems(page)) {
      sceneProblems.push(`${name}: ${problem}`);
    }
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForTimeout(THEME_SWITCH_MS);
    await page.screenshot({ path: `${pathPrefix}.dark.png` });
    await page.emulateMedia({ colorScheme: 'light' });
  }

  try {
    if (scene.account) {
      await device.signIn(
        await environment.seedAccount(scene.account, language),
      );
    }
    await scene.run({ ...device, environment, captureScreen });
  } catch (error) {
    sceneProblems.push(String(error));
    await captureScreen('failure');
  }
  await page.close();
  return [...sceneProblems, ...consoleProblems].map(
    problem => `${area} (${language}): ${problem}`,
  );
}

/** requestedAreas are file names in scenes/, without extension. With none, it captures all. */
async function captureScreenshots(requestedAreas: string[]): Promise<void> {
  const areas =
    requestedAreas.length > 0
      ? requestedAreas
      : readdirSync(SCENES_DIRECTORY).map(file => path.parse(file).name);
  const environment = await startPreviewEnvironment();
  try {
    for (const area of areas) {
      const { scenes }: { scenes: Scene[] } = await import(
        path.join(SCENES_DIRECTORY, `${area}.ts`)
      );
      for (const scene of scenes) {
        const problems = await Promise.all(
          VARIANTS.map(variant => runScene(environment, area, scene, variant)),
        );
        reportProblems(problems.flat());
      }
      console.log(path.join(OUTPUT_DIRECTORY, area));
    }
  } finally {
    await environment.close();
  }
}

process.env.TZ = 'Europe/Berlin';
void captureScreenshots(process.argv.slice(2));
