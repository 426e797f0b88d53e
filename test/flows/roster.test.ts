import { expect, test } from 'vitest';
import { openScenario } from './openScenario';

test('a swipe reveals Delete and leaves attendance unchanged', async () => {
  const { page } = await openScenario('full-roster');
  const row = page.getByRole('checkbox', { name: 'Aiko' });
  await row.dragTo(row, {
    sourcePosition: { x: 220, y: 28 },
    targetPosition: { x: 5, y: 28 },
    steps: 10,
    force: true,
  });
  await page.waitForTimeout(600);
  expect(await row.isChecked()).toBe(true);
  await page.getByText('Delete', { exact: true }).first().click();
  await page.getByText('Deleted Aiko').waitFor();
});

test('a member added to a large roster scrolls into view', async () => {
  const { page, press } = await openScenario('largest-roster');
  await press('Rename or delete Aiko A.');
  await press('Delete');
  await page.getByRole('textbox', { name: 'Add member' }).fill('Marta');
  await press('Add');
  const row = page.getByRole('checkbox', { name: 'Marta' });
  await expect
    .poll(async () => (await row.boundingBox({ timeout: 5000 }))?.y, { timeout: 10_000 })
    .toBeLessThan(720);
});
