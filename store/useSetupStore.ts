import { z } from 'zod';
import { create } from 'zustand';
import { persistStore } from './persistStore';

const setupSchema = z.object({});

export const useSetupStore = create<z.infer<typeof setupSchema>>(() => ({}));

export const persistedSetup = persistStore('setup', useSetupStore, setupSchema);
