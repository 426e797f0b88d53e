import { getRandomValues } from 'expo-crypto';
import { create } from 'zustand';
import type { PlanningContext } from '@/lib/session/planRounds';
import { getTranslator } from './useSettingsStore';
import { showToast } from './useToastStore';

/** progress is the finished fraction of a running search, or null when none runs. */
export const usePlanningStore = create<{ progress: number | null }>(() => ({ progress: null }));

/** Runs plan with a new seed and publishes its progress. Returns undefined if it fails or one is running. */
export async function runPlanning<Result>(
  plan: (context: PlanningContext) => Promise<Result>,
): Promise<Result | undefined> {
  if (usePlanningStore.getState().progress !== null) return undefined;
  usePlanningStore.setState({ progress: 0 });
  try {
    const [seed] = getRandomValues(new Uint32Array(1));
    return await plan({ seed, onProgress: (progress) => usePlanningStore.setState({ progress }) });
  } catch (error) {
    console.error('Planning failed', error);
    showToast({ message: getTranslator().t('schedule.planningFailed'), isError: true });
    return undefined;
  } finally {
    usePlanningStore.setState({ progress: null });
  }
}
