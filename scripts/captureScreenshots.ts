// Usage: npm run screenshots -- [name pattern] [--variant pattern]
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { Browser } from 'playwright-core';
import { launchBrowser } from './preview/launchBrowser';
import { openPreview, type PreviewOptions } from './preview/openPreview';
import { startPreviewServer } from './preview/startPreviewServer';
import { screenshots } from './screenshots';
import type { Screenshot } from './screenshots/Screenshot';

const OUTPUT_DIRECTORY = 'output/screenshots';
const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };

/** Each language appears in both themes and at both sizes. */
const VARIANTS: Record<string, Omit<PreviewOptions, 'scenario'>> = {
  'en-dark-large': { language: 'en', theme: 'dark', viewport: LARGE_PHONE },
  'en-light-small': { language: 'en', theme: 'light', viewport: SMALL_PHONE },
  'ja-dark-small': { language: 'ja', theme: 'dark', viewport: SMALL_PHONE },
  'ja-light-large': { language: 'ja', theme: 'light', viewport: LARGE_PHONE },
  'es-dark-large': { language: 'es', theme: 'dark', viewport: LARGE_PHONE },
  'es-light-small': { language: 'es', theme: 'light', viewport: SMALL_PHONE },
};

async function captureScreenshot(
  browser: Browser,
  url: string,
  screenshot: Screenshot,
  variant: string,
): Promise<void> {
  const filePath = path.join(OUTPUT_DIRECTORY, `${screenshot.name}.${variant}.png`);
  try {
    const preview = await openPreview(browser, url, { scenario: screenshot.scenario, ...VARIANTS[variant] });
    await screenshot.prepare?.(preview);
    await preview.page.screenshot({ path: filePath });
    await preview.page.close();
    console.log(filePath, ...preview.problems);
  } catch (error) {
    console.error(`${filePath} failed: ${String(error)}`);
    process.exitCode = 1;
  }
}

async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { variant: { type: 'string', default: '' } },
  });
  const variants = Object.keys(VARIANTS).filter((variant) => new RegExp(values.variant).test(variant));
  const server = await startPreviewServer();
  const browser = await launchBrowser();
  for (const screenshot of screenshots.filter(({ name }) => new RegExp(positionals[0] ?? '').test(name))) {
    await Promise.all(variants.map((variant) => captureScreenshot(browser, server.url, screenshot, variant)));
  }
  await browser.close();
  server.close();
}

void captureScreenshots();
