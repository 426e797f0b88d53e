import type { Browser } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSampleSchedule, type SampleOptions } from '@/dev/sampleData';
import { JAPANESE_NAMES, LONG_NAMES, SHORT_NAMES } from '@/dev/sampleNames';
import { createScheduleDocument } from '@/lib/export/createScheduleDocument';
import { PAGE_HEIGHT, PAGE_WIDTH } from '@/lib/export/pageStyles';
import { translators } from '@/lib/i18n/translators';
import { launchBrowser } from '@/scripts/preview/launchBrowser';

const NAME_SETS = {
  short: SHORT_NAMES,
  long: LONG_NAMES,
  Japanese: JAPANESE_NAMES,
  widest: SHORT_NAMES.map((_, index) => ['W', '鬱', '🎾', 'Ж'][index % 4].repeat(18) + index),
  spaced: SHORT_NAMES.map((_, index) => `WWW ${'M'.repeat(11)} WW${index}`),
};
const SIZES: SampleOptions[] = [
  { playerCount: 4, courtCount: 1 },
  { playerCount: 10, courtCount: 1 },
  { playerCount: 10, courtCount: 2 },
  { playerCount: 13, courtCount: 3 },
  { playerCount: 20, courtCount: 3 },
];

let browser: Browser;
beforeAll(async () => {
  browser = await launchBrowser();
});
afterAll(() => browser.close());

test.each(Object.entries(NAME_SETS))(
  'no page of the printed sheet overflows with %s names',
  async (_, names) => {
    const page = await browser.newPage({ viewport: { width: PAGE_WIDTH, height: PAGE_HEIGHT } });
    for (const size of SIZES) {
      const schedule = await createSampleSchedule({
        ...size,
        names,
        roundCount: 30,
        doneRoundCount: 15,
        keepScores: true,
      });
      await page.setContent(createScheduleDocument(schedule, translators.en).html);
      const heights = await page
        .locator('section')
        .evaluateAll((sections) => sections.map((section) => section.scrollHeight));
      expect(Math.max(...heights), JSON.stringify(size)).toBeLessThanOrEqual(PAGE_HEIGHT);
      expect(await page.locator('html').evaluate((html) => html.scrollWidth)).toBe(PAGE_WIDTH);
    }
  },
);
