import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Settings } from '@/store/useSettingsStore';
import { createDevServices, type DevServices } from './createDevServices';
import type { Scenario } from './scenarios/Scenario';
import { writeStoredValues } from './storedValues';

/** Replaces the stored data with that of scenario, and returns the services to run it with. */
export async function loadScenario(scenario: Scenario, settings: Settings): Promise<DevServices> {
  const values = await scenario.createStoredValues?.();
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  await writeStoredValues(AsyncStorage, { settings, ...values });
  return { ...createDevServices(), ...scenario.createServices?.() };
}
