import { homeScenarios } from './home';
import { rosterScenarios } from './roster';
import type { Scenario } from './Scenario';
import { scheduleScenarios } from './schedule';
import { settingsScenarios } from './settings';
import { surfacesScenarios } from './surfaces';
import { tallyScenarios } from './tally';
import { weatherScenarios } from './weather';

export const scenarios: readonly Scenario[] = [
  ...homeScenarios,
  ...rosterScenarios,
  ...scheduleScenarios,
  ...tallyScenarios,
  ...weatherScenarios,
  ...settingsScenarios,
  ...surfacesScenarios,
];
