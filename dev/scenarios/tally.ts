import type { Scenario } from './Scenario';

export const tallyScenarios: Scenario[] = [];
