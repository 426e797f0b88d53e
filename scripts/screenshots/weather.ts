import type { Preview } from '@/scripts/preview/openPreview';
import type { Screenshot } from './Screenshot';

/** Scenarios that are captured as they open. */
const SCENARIO_NAMES = [
  'weather-dry',
  'weather-storm',
  'weather-missing-values',
  'weather-asking',
  'weather-locating',
  'weather-location-denied',
  'weather-location-blocked',
  'weather-location-disabled',
  'weather-last-position',
  'weather-updating',
  'weather-offline-cached',
  'weather-offline-old-cache',
  'weather-offline',
  'weather-rate-limited',
];

function openPlaceSearch({ press }: Preview): Promise<void> {
  return press(/Yokohama|横浜/);
}

function createSearchScreenshot(name: string, query: string): Screenshot {
  return {
    name,
    scenario: 'weather-dry',
    async prepare(preview) {
      await openPlaceSearch(preview);
      await preview.page.getByLabel(preview.t('weather.searchLabel')).fill(query);
      await preview.page.getByText(preview.t('weather.searchTitle')).waitFor({ state: 'detached' });
    },
  };
}

export const weatherScreenshots: Screenshot[] = [
  ...SCENARIO_NAMES.map((name) => ({ name, scenario: name })),
  {
    name: 'weather-rain',
    scenario: 'weather-rain',
    prepare: ({ page, t }) => page.getByText(t('weather.lightThenSteady')).waitFor(),
  },
  { name: 'weather-loading', scenario: 'weather-timeout' },
  {
    name: 'weather-timeout',
    scenario: 'weather-timeout',
    prepare: ({ page, t }) => page.getByText(t('weather.timeout')).waitFor(),
  },
  { name: 'weather-place', scenario: 'weather-dry', prepare: openPlaceSearch },
  createSearchScreenshot('weather-place-cities', 'Springfield'),
  createSearchScreenshot('weather-place-japanese', '府中'),
  createSearchScreenshot('weather-place-coordinates', '35,68; 139,69'),
  createSearchScreenshot('weather-place-out-of-range', '139.69, 35.68'),
  createSearchScreenshot('weather-place-not-found', 'Qwxzv'),
];
