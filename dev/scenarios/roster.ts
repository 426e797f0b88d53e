import type { Scenario } from './Scenario';

export const rosterScenarios: Scenario[] = [];
