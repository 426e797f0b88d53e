import type { Scenario } from './Scenario';

export const homeScenarios: Scenario[] = [{ name: 'first-launch', route: '/' }];
