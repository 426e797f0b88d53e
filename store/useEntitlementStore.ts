import { z } from 'zod';
import { create } from 'zustand';
import { persistStore } from './persistStore';

const entitlementSchema = z.object({});

export const useEntitlementStore = create<z.infer<typeof entitlementSchema>>(() => ({}));

export const persistedEntitlement = persistStore('entitlement', useEntitlementStore, entitlementSchema);
