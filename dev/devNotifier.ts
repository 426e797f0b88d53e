import type { AlertPermission, Notifier } from '@/lib/services/Notifier';
import { showToast } from '@/store/useToastStore';

/** Shows alerts as toasts and has no lock screen. The prompt and the system setting both grant permission. */
export function createDevNotifier(initialPermission: AlertPermission = 'granted'): Notifier {
  let permission = initialPermission;
  const timeouts = new Map<string, ReturnType<typeof setTimeout>>();

  async function grantPermission(): Promise<void> {
    permission = 'granted';
  }

  return {
    lockScreenNeedsPermission: false,
    getPermission: async () => permission,
    requestPermission: grantPermission,
    openSettings: grantPermission,
    listAlertIds: async () => [...timeouts.keys()],
    async scheduleAlert({ id, deadline, title }) {
      clearTimeout(timeouts.get(id));
      timeouts.set(
        id,
        setTimeout(() => showToast({ message: title }), deadline - Date.now()),
      );
    },
    async cancelAlert(id) {
      clearTimeout(timeouts.get(id));
      timeouts.delete(id);
    },
    showLockScreen: async () => {},
    hideLockScreen: async () => {},
    addPressListener: () => () => {},
  };
}
