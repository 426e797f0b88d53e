import type { Screenshot } from './Screenshot';

export const homeScreenshots: Screenshot[] = [{ name: 'home-first-launch', scenario: 'first-launch' }];
