import type { Scenario } from './Scenario';

export const scheduleScenarios: Scenario[] = [];
