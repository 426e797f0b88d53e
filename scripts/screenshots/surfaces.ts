import type { Screenshot } from './Screenshot';

export const surfacesScreenshots: Screenshot[] = [
  { name: 'alerts-off', scenario: 'alerts-off' },
  { name: 'alerts-inexact', scenario: 'alerts-inexact' },
  { name: 'settings-alerts-off', scenario: 'settings-alerts-off' },
  { name: 'settings-alerts-inexact', scenario: 'settings-alerts-inexact' },
];
