import { expect, test } from 'vitest';
import { SHORT_NAMES } from '@/dev/sampleNames';
import { openScenario } from './openScenario';

test('an organizer goes from an empty roster to a finished session, with a reload in the middle', async () => {
  const { page, press } = await openScenario('first-launch');
  const countLabels = (label: RegExp) => page.getByLabel(label).filter({ visible: true }).count();

  await press('By name');
  await page.getByLabel('Add member').fill(SHORT_NAMES.slice(0, 10).join('\n'));
  await press('Add 10 members');
  await press('Jo');
  await page.getByText('Attending: 9').waitFor();
  await press('Next');
  await page.getByRole('textbox', { name: 'Rounds' }).fill('2');
  await press('Generate');
  await press('Start all, round 1');
  await press('End round 1, court 2');

  await page.goto(new URL('/', page.url()).href);
  await press('Resume');
  expect(await countLabels(/^Round 1, court 1: .*playing$/)).toBe(1);
  expect(await countLabels(/^Round 1, court 2: .*finished$/)).toBe(1);
  expect(await page.getByRole('timer').last().innerText()).toMatch(/^00:(?!00)\d\d$/);

  await press('Start all, round 2');
  await press('End and start');
  await press('End all');
  await page.getByRole('heading', { name: 'Finished' }).waitFor();
  await press('Same players again');
  await press('Back');
  await page.getByRole('heading', { name: 'Earlier' }).waitFor();
});
