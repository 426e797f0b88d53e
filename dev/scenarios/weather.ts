import type { Scenario } from './Scenario';

export const weatherScenarios: Scenario[] = [];
