// Photographs the built website against the fake server.
//   npm run screenshots                                  the README's pictures
//   npm run screenshots -- --output <directory> [scene]  every scene in every variant, for review
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { findChromium } from '../scripts/find-chromium.js';
import { openScene } from './open-scene.mjs';
import { SCENES } from './scenes.mjs';

const README_DIRECTORY = fileURLToPath(new URL('../../docs/screenshots', import.meta.url));
const README_SCENES = ['substitutions', 'agenda', 'timetable', 'menu'];
const ANIMATION_DURATION_MS = 700;
const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  desktop: { width: 1280, height: 800 },
};
const ALL_VARIANTS = Object.keys(VIEWPORTS).flatMap((size) =>
  ['light-en', 'light-de', 'dark-en', 'dark-de'].map((suffix) => `${size}-${suffix}`),
);

const { values: options, positionals: scenePrefixes } = parseArgs({
  allowPositionals: true,
  options: { output: { type: 'string' }, variant: { type: 'string', multiple: true } },
});

function selectScenes() {
  if (!options.output) return SCENES.filter(({ name }) => README_SCENES.includes(name));
  if (scenePrefixes.length === 0) return SCENES;
  return SCENES.filter(({ name }) => scenePrefixes.some((prefix) => name.startsWith(prefix)));
}

async function captureScene(browser, scene, variant, outputDirectory) {
  const [size, colorScheme, language] = variant.split('-');
  const settings = { viewport: VIEWPORTS[size], colorScheme, language, deviceScaleFactor: 2 };
  const { page, closeScene } = await openScene(browser, scene, settings);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(outputDirectory, `${scene.name}.${variant}.png`) });
  await closeScene();
}

const outputDirectory = options.output ?? README_DIRECTORY;
const variants = options.variant ?? (options.output ? ALL_VARIANTS : ['phone-light-en']);
await mkdir(outputDirectory, { recursive: true });
const browser = await chromium.launch({ executablePath: findChromium() });
for (const scene of selectScenes()) {
  await Promise.all(
    variants.map((variant) => captureScene(browser, scene, variant, outputDirectory)),
  );
}
await browser.close();
