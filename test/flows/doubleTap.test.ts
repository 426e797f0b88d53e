import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openScenario } from './openScenario';

/** Taps the screen twice at the center of a control, whatever lies there by the second tap. */
async function tapTwice(page: Page, name: string) {
  const box = await page.getByRole('button', { name, exact: true }).boundingBox();
  if (!box) throw new Error(`control "${name}" is not visible`);
  await page.mouse.dblclick(box.x + box.width / 2, box.y + box.height / 2, { delay: 60 });
  await page.waitForTimeout(600);
}

test('a double tap on Cancel does not start the round behind the sheet', async () => {
  const { page, press } = await openScenario('new-schedule');
  await press('More');
  await press('Regenerate');
  await tapTwice(page, 'Cancel');
  expect(await page.getByLabel('Start all, round 1').count()).toBe(1);
});

test('a double tap that opens a sheet leaves it open', async () => {
  const { page } = await openScenario('new-schedule');
  await tapTwice(page, 'More');
  expect(await page.getByRole('dialog').count()).toBe(1);
});
