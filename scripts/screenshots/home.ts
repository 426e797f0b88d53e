import type { Screenshot } from './Screenshot';

export const homeScreenshots: Screenshot[] = [
  { name: 'home-first-launch', scenario: 'first-launch' },
  { name: 'home-not-started', scenario: 'home-not-started' },
  { name: 'home-playing', scenario: 'home-playing' },
  { name: 'home-between-matches', scenario: 'home-between-matches' },
  { name: 'home-finished', scenario: 'home-finished' },
  {
    name: 'home-actions',
    scenario: 'home-finished',
    prepare: ({ press, t }) => press(t('home.currentActions')),
  },
  {
    name: 'home-delete',
    scenario: 'home-finished',
    async prepare({ press, t }) {
      await press(t('home.currentActions'));
      await press(t('common.delete'));
    },
  },
  { name: 'earlier-list-empty', scenario: 'earlier-empty' },
  { name: 'earlier-list-full', scenario: 'earlier-full' },
  { name: 'earlier-list-unreadable', scenario: 'earlier-unreadable' },
  { name: 'fault-not-found', scenario: 'not-found' },
  { name: 'fault-crash', scenario: 'storage-read-failure' },
  { name: 'fault-write-failure', scenario: 'storage-write-failure' },
  { name: 'fault-invalid-value', scenario: 'storage-invalid-value' },
  { name: 'fault-newer-format', scenario: 'storage-newer-format' },
];
