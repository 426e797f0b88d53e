import { z } from 'zod';
import { create } from 'zustand';
import { COURT_RANGES, MAX_PLAYER_COUNT, MAX_ROUND_COUNT, MIN_PLAYER_COUNT } from '@/lib/scheduling/sizes';
import type { PlayerKey, PlayerPair } from '@/lib/session/types';
import { DEFAULT_SETUP_VALUES } from '@/lib/setup/defaultSetupValues';
import { isSamePair, prunePairs } from '@/lib/setup/pairs';
import { MAX_TIMER_MINUTES, type PairListName, type PlayerTraits, type SetupValues } from '@/lib/setup/types';
import { persistStore } from './persistStore';
import { genderSchema, levelSchema, optionFields } from './scheduleSchema';
import { updateMember, useRosterStore } from './useRosterStore';

const setupSchema = z.object({
  mode: z.enum(['name', 'number']),
  playerCount: z.int().min(MIN_PLAYER_COUNT).max(MAX_PLAYER_COUNT),
  courtCount: z.int().min(1).max(COURT_RANGES.length),
  roundCount: z.int().min(1).max(MAX_ROUND_COUNT),
  timerMinutes: z.int().min(0).max(MAX_TIMER_MINUTES),
  ...optionFields,
  numberedTraits: z.record(
    z.string(),
    z.object({ gender: genderSchema.optional(), level: levelSchema.optional() }),
  ),
});

export const useSetupStore = create<SetupValues>(() => DEFAULT_SETUP_VALUES);

export const persistedSetup = persistStore('setup', useSetupStore, setupSchema);

export function updateSetup(changes: Partial<SetupValues>): void {
  useSetupStore.setState(changes);
}

/** The pairs of a deleted member are pruned here, not on deletion, so that Undo brings them back. */
export function addPair(listName: PairListName, pair: PlayerPair): void {
  const pairs = prunePairs(useSetupStore.getState()[listName], useRosterStore.getState().members);
  if (!pairs.some((other) => isSamePair(other, pair))) updateSetup({ [listName]: [...pairs, pair] });
}

export function removePair(listName: PairListName, pair: PlayerPair): void {
  updateSetup({ [listName]: useSetupStore.getState()[listName].filter((other) => !isSamePair(other, pair)) });
}

export function setPlayerTraits(key: PlayerKey, traits: PlayerTraits): void {
  const { mode, numberedTraits } = useSetupStore.getState();
  if (mode === 'name') updateMember(key, traits);
  else updateSetup({ numberedTraits: { ...numberedTraits, [key]: { ...numberedTraits[key], ...traits } } });
}
