import { createDevNotifier } from '@/dev/devNotifier';
import { createSampleSchedule } from '@/dev/sampleData';
import { getScheduleValues } from '@/dev/storedValues';
import type { AlertPermission } from '@/lib/services/Notifier';
import type { Scenario } from './Scenario';

function createPermissionScenario(name: string, route: string, permission: AlertPermission): Scenario {
  return {
    name,
    route,
    createStoredValues: async () =>
      getScheduleValues(await createSampleSchedule({ timerMinutes: 8, runningCourtIndexes: [0, 1] })),
    createServices: () => ({ notifier: createDevNotifier(permission) }),
  };
}

export const surfacesScenarios: Scenario[] = [
  createPermissionScenario('alert-due', '/schedule', 'granted'),
  createPermissionScenario('alerts-off', '/schedule', 'denied'),
  createPermissionScenario('alerts-inexact', '/schedule', 'inexact'),
  createPermissionScenario('settings-alerts-off', '/settings', 'denied'),
  createPermissionScenario('settings-alerts-inexact', '/settings', 'inexact'),
];
