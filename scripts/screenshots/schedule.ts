import type { Preview } from '@/scripts/preview/openPreview';
import type { Screenshot } from './Screenshot';

const GRID_SCENARIOS = [
  'no-schedule',
  'new-schedule',
  'mid-session',
  'one-court',
  'overtime',
  'repeated-matches',
  'number-mode',
  'number-mode-one-court',
  'long-names',
  'japanese-names',
  'keeping-scores',
  'finished-session',
  'earlier-finished',
  'earlier-unfinished',
  'earlier-unavailable',
];
const COURTSIDE_SCENARIOS = [
  'mid-session',
  'one-court',
  'overtime',
  'number-mode',
  'long-names',
  'japanese-names',
];

/** Ends a time slice at every step of the search, and waits 100 ms before the next. */
const SLOW_SEARCH_SCRIPT = `{
  let time = performance.now();
  performance.now = () => (time += 20);
  const setRealTimeout = setTimeout;
  setTimeout = (callback, delayMs) => setRealTimeout(callback, delayMs || 100);
}`;

/** Returns a screenshot of scenario after pressing the controls that listNames returns, in order. */
function pressInOrder(name: string, scenario: string, listNames: (t: Preview['t']) => string[]): Screenshot {
  return {
    name,
    scenario,
    prepare: async ({ t, press }) => {
      for (const controlName of listNames(t)) await press(controlName);
    },
  };
}

export const scheduleScreenshots: Screenshot[] = [
  ...GRID_SCENARIOS.map((scenario) => ({ name: `grid-${scenario}`, scenario })),
  ...COURTSIDE_SCENARIOS.map((scenario) =>
    pressInOrder(`courtside-${scenario}`, scenario, (t) => [t('schedule.courtside')]),
  ),
  {
    name: 'grid-highlight',
    scenario: 'mid-session',
    prepare: ({ page }) => page.getByText('Hana', { exact: true }).filter({ visible: true }).first().click(),
  },
  pressInOrder('grid-undo', 'new-schedule', (t) => [t('schedule.startAllLabel', { round: 1 })]),
  pressInOrder('sheet-menu', 'mid-session', (t) => [t('schedule.menu')]),
  pressInOrder('sheet-regenerate', 'mid-session', (t) => [t('schedule.menu'), t('schedule.regenerate')]),
  pressInOrder('sheet-blocked-start', 'mid-session', (t) => [t('schedule.startAllLabel', { round: 3 })]),
  pressInOrder('sheet-warning', 'repeated-matches', (t) => [
    t('schedule.warningLabel', { round: 4, court: 1 }),
  ]),
  pressInOrder('sheet-score', 'keeping-scores', (t) => [t('schedule.endLabel', { round: 3, court: 1 })]),
  pressInOrder('sheet-replace', 'earlier-finished', (t) => [t('schedule.playAgain')]),
  pressInOrder('sheet-swap', 'new-schedule', (t) => [t('schedule.menu'), t('players.swap'), 'Aiko']),
  pressInOrder('sheet-substitute', 'long-names', (t) => [t('schedule.menu'), t('players.swap')]),
  pressInOrder('players-names', 'mid-session', (t) => [
    t('players.title'),
    t('players.sitOutLabel', { name: 'Ben' }),
  ]),
  pressInOrder('players-long-names', 'long-names', (t) => [t('players.title')]),
  pressInOrder('players-numbers', 'number-mode', (t) => [t('players.title')]),
  pressInOrder('players-refusal', 'repeated-matches', (t) => [
    t('players.title'),
    t('players.leaveLabel', { name: 'Ben' }),
  ]),
  {
    name: 'players-cancelled-match',
    scenario: 'two-full-courts',
    prepare: async ({ t, press }) => {
      await press(t('schedule.startLabel', { round: 1, court: 2 }));
      await press(t('players.title'));
      await press(t('players.leaveLabel', { name: 'Aiko' }));
    },
  },
  pressInOrder('players-court-offer', 'overtime', (t) => [
    t('players.title'),
    t('players.leaveLabel', { name: 'Aiko' }),
    t('players.leaveLabel', { name: 'Ben' }),
  ]),
  {
    name: 'players-planning',
    scenario: 'largest-schedule',
    prepare: async ({ page, t, press }) => {
      await press(t('schedule.startAllLabel', { round: 1 }));
      await press(t('players.title'));
      // A desktop finishes the search too soon to show progress.
      await page.evaluate(SLOW_SEARCH_SCRIPT);
      await page.getByLabel(t('players.leaveLabel', { name: 'Aiko' })).click();
      await page.getByText(t('schedule.planning')).waitFor();
    },
  },
];
