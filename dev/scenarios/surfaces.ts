import type { Scenario } from './Scenario';

export const surfacesScenarios: Scenario[] = [];
