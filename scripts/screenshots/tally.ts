import type { MessageKey } from '@/lib/i18n/catalog';
import type { Screenshot } from './Screenshot';

const FAIRNESS: MessageKey[] = ['schedule.tally', 'tally.fairness'];
const STANDINGS: MessageKey[] = ['schedule.tally', 'tally.standings'];
const SHARE: MessageKey[] = ['schedule.menu', 'schedule.share'];

/** Presses the controls in pressKeys in order, then scrolls the heading in headingKey to the top. */
function createScreenshot(
  name: string,
  scenario: string,
  pressKeys: MessageKey[],
  headingKey?: MessageKey,
): Screenshot {
  return {
    name,
    scenario,
    async prepare({ page, press, t }) {
      for (const key of pressKeys) await press(t(key));
      if (!headingKey) return;
      await page
        .getByRole('heading', { name: t(headingKey) })
        .evaluate((heading) => heading.scrollIntoView());
    },
  };
}

export const tallyScreenshots: Screenshot[] = [
  createScreenshot('tally-planned', 'new-schedule', ['schedule.tally']),
  createScreenshot('tally-changed-attendance', 'changed-attendance', ['schedule.tally']),
  createScreenshot('tally-long-names', 'long-names', ['schedule.tally']),
  createScreenshot('tally-numbers', 'number-mode', ['schedule.tally']),
  createScreenshot('fairness', 'new-schedule', FAIRNESS),
  createScreenshot('fairness-changed-attendance', 'changed-attendance', FAIRNESS),
  createScreenshot('fairness-players', 'changed-attendance', FAIRNESS, 'tally.byPlayer'),
  createScreenshot('fairness-players-long-names', 'long-names', FAIRNESS, 'tally.byPlayer'),
  createScreenshot('heat-map', 'mid-session', FAIRNESS, 'tally.heatMap'),
  createScreenshot('heat-map-four-players', 'repeated-matches', FAIRNESS, 'tally.heatMap'),
  createScreenshot('heat-map-numbers', 'number-mode', FAIRNESS, 'tally.heatMap'),
  createScreenshot('heat-map-long-names', 'long-names', [...FAIRNESS, 'tally.opponents'], 'tally.heatMap'),
  createScreenshot(
    'heat-map-japanese-names',
    'japanese-names',
    [...FAIRNESS, 'tally.opponents'],
    'tally.heatMap',
  ),
  createScreenshot('standings', 'keeping-scores', STANDINGS),
  createScreenshot('standings-long-names', 'finished-long-names', STANDINGS),
  createScreenshot('standings-empty', 'no-scores-yet', STANDINGS),
  createScreenshot('summary-standings', 'finished-session', []),
  createScreenshot('summary-long-names', 'finished-long-names', []),
  createScreenshot('summary-without-scores', 'finished-without-scores', []),
  createScreenshot('share', 'mid-session', SHARE),
  createScreenshot('share-finished', 'finished-session', SHARE),
  createScreenshot('share-busy', 'export-pending', [...SHARE, 'share.sharePdf']),
  createScreenshot('share-failed', 'export-failing', [...SHARE, 'share.sharePdf']),
];
