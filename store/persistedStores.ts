import type { PersistedStore } from './persistStore';
import { persistedEntitlement } from './useEntitlementStore';
import { persistedRoster } from './useRosterStore';
import { persistedSettings } from './useSettingsStore';
import { persistedSetup } from './useSetupStore';
import { persistedWeather } from './useWeatherStore';

/** The stores that have one key each. Schedules have a key per schedule; see useScheduleStore. */
export const persistedStores: readonly PersistedStore[] = [
  persistedSettings,
  persistedRoster,
  persistedSetup,
  persistedWeather,
  persistedEntitlement,
];
