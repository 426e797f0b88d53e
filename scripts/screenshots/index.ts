import { homeScreenshots } from './home';
import { rosterScreenshots } from './roster';
import { scheduleScreenshots } from './schedule';
import type { Screenshot } from './Screenshot';
import { settingsScreenshots } from './settings';
import { surfacesScreenshots } from './surfaces';
import { tallyScreenshots } from './tally';
import { weatherScreenshots } from './weather';

export const screenshots: readonly Screenshot[] = [
  ...homeScreenshots,
  ...rosterScreenshots,
  ...scheduleScreenshots,
  ...tallyScreenshots,
  ...weatherScreenshots,
  ...settingsScreenshots,
  ...surfacesScreenshots,
];
