import { create } from 'zustand';
import type { AlertPermission } from '@/lib/services/Notifier';

/** permission is null until the system has been asked for it. */
export const useAlertPermissionStore = create<{ permission: AlertPermission | null }>(() => ({
  permission: null,
}));
