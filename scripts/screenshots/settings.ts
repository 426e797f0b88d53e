import type { Screenshot } from './Screenshot';

export const settingsScreenshots: Screenshot[] = [
  { name: 'settings', scenario: 'settings' },
  { name: 'settings-subscribed', scenario: 'settings-subscribed' },
  {
    name: 'settings-end',
    scenario: 'settings',
    prepare: ({ page, t }) => page.getByText(t('settings.privacy')).scrollIntoViewIfNeeded(),
  },
  { name: 'settings-credits', scenario: 'settings', prepare: ({ press, t }) => press(t('settings.credits')) },
  { name: 'settings-clear', scenario: 'settings', prepare: ({ press, t }) => press(t('settings.clear')) },
  { name: 'paywall-plan', scenario: 'paywall' },
  { name: 'paywall-loading', scenario: 'paywall-loading' },
  {
    name: 'paywall-purchasing',
    scenario: 'paywall-pending-purchase',
    prepare: ({ press, t }) => press(t('premium.subscribe')),
  },
  {
    name: 'paywall-cancelled',
    scenario: 'paywall-refusing',
    prepare: ({ press, t }) => press(t('premium.subscribe')),
  },
  {
    name: 'paywall-nothing-to-restore',
    scenario: 'paywall',
    prepare: ({ press, t }) => press(t('premium.restore')),
  },
  { name: 'paywall-offline', scenario: 'paywall-offline' },
  { name: 'paywall-subscribed', scenario: 'paywall-subscribed' },
  { name: 'paywall-unavailable', scenario: 'paywall-unavailable' },
];
