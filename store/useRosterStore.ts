import { z } from 'zod';
import { create } from 'zustand';
import { persistStore } from './persistStore';
import { genderSchema, levelSchema } from './scheduleSchema';
import type { Roster } from '@/lib/roster/types';

const rosterSchema = z.object({
  members: z.array(
    z.object({
      id: z.string(),
      name: z.string().min(1),
      createdAt: z.number(),
      gender: genderSchema.optional(),
      level: levelSchema.optional(),
    }),
  ),
  attendingIds: z.array(z.string()),
});

export const useRosterStore = create<Roster>(() => ({ members: [], attendingIds: [] }));

export const persistedRoster = persistStore('roster', useRosterStore, rosterSchema);
