import type { Page } from 'playwright-core';
import { expect, test } from 'vitest';
import { openScenario } from './openScenario';

/** Returns the accessible sentences of a round's cells and of its resting column. */
async function readRound(page: Page, roundNumber: number) {
  const cells = page.getByLabel(
    new RegExp(`^(Round ${roundNumber}, court \\d|Resting in round ${roundNumber}):`),
  );
  await cells.first().waitFor();
  const sentences = await cells.evaluateAll((elements) => elements.map((element) => element.ariaLabel ?? ''));
  return { matches: sentences.slice(0, -1), resting: sentences[sentences.length - 1] };
}

test('arrivals, departures and a sit-out replan the next round and survive a reload', async () => {
  const { page, press } = await openScenario('mid-session');
  const startedRound = await readRound(page, 2);
  await press('Players');
  await press('Add Omar');
  await page.getByLabel('Add a late arrival').fill('Zoe');
  await press('Add');
  await press('Aiko has left');
  await press('Carla has left');
  await press('Bring back Carla');
  await press('Ben sits out the next round');
  await page.reload();

  const { matches, resting } = await readRound(page, 3);
  expect(matches.join()).toContain('Omar');
  expect(matches.join()).toContain('Zoe');
  expect(matches.join() + resting).toContain('Carla');
  expect(matches.join() + resting).not.toContain('Aiko');
  expect(resting).toContain('Ben');
  expect(await readRound(page, 2)).toEqual(startedRound);
});

test('courts and rounds change during a session, and Undo takes a change back', async () => {
  const { page, press } = await openScenario('mid-session');
  await press('Players');
  await press('2 courts');
  await press('Remove an unplayed round');
  await press('Add a round');
  await press('Undo');
  await page.reload();

  expect((await readRound(page, 3)).matches).toHaveLength(2);
  await page.getByRole('heading', { name: 'Round 2 of 9' }).waitFor();
});

test('a rester replaces a player of a running match and stays there after a reload', async () => {
  const { page, press } = await openScenario('mid-session');
  const before = await readRound(page, 2);
  const [, injuredName] = /: (\S+) and/.exec(before.matches[0]) ?? [];
  const [, resterName] = /: ([^,]+),/.exec(before.resting) ?? [];
  await press('Swap players in round 2');
  await press(injuredName);
  await press(resterName);
  await page.reload();

  expect((await readRound(page, 2)).matches[0]).toBe(before.matches[0].replace(injuredName, resterName));
});

test('the grid follows the current round', async () => {
  const { page, press } = await openScenario('largest-schedule');
  await press('Start all, round 1');
  for (let roundNumber = 2; roundNumber <= 7; roundNumber++) {
    await press(`Start all, round ${roundNumber}`);
    await press('End and start');
  }
  const getButtonTop = async () => (await page.getByLabel('End round 7, court 1').boundingBox())?.y;
  await expect.poll(getButtonTop).toBeLessThan(600);
});
