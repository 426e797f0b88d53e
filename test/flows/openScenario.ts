import { expect, inject, onTestFinished } from 'vitest';
import { launchBrowser } from '@/scripts/preview/launchBrowser';
import { openPreview, type Preview } from '@/scripts/preview/openPreview';

/** Opens a dev scenario for the running test, which fails on an uncaught error or an outside request. */
export async function openScenario(scenario: string): Promise<Preview> {
  const browser = await launchBrowser();
  onTestFinished(() => browser.close());
  const preview = await openPreview(browser, inject('previewUrl'), { scenario });
  onTestFinished(() => expect(preview.problems).toEqual([]));
  return preview;
}
