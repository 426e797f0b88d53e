import { getCalendars } from 'expo-localization';
import { addForegroundListener } from '@/lib/services/addForegroundListener';
import type { Services } from '@/lib/services/Services';
import { SurfaceReconciler, type Surface } from '@/lib/surfaces/SurfaceReconciler';
import type { SurfaceInput } from '@/lib/surfaces/types';
import { useAlertPermissionStore } from './useAlertPermissionStore';
import { useScheduleStore } from './useScheduleStore';
import { getTranslator, useSettingsStore } from './useSettingsStore';
import { showToast } from './useToastStore';

let activeReconciler: SurfaceReconciler | undefined;

function getSurfaceInput(): SurfaceInput {
  return {
    schedule: useScheduleStore.getState().schedule,
    translator: getTranslator(),
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}

/**
 * Returns a handler that logs every error and shows a toast. The toast shows for every failed alert, but once
 * for the other surfaces: with Live Activities turned off, for example, every update fails.
 */
function createErrorHandler(): (surface: Surface, error: unknown) => void {
  const reportedSurfaces = new Set<Surface>();
  return (surface, error) => {
    console.error(`Updating surface "${surface}" failed`, error);
    if (surface !== 'alerts' && reportedSurfaces.has(surface)) return;
    reportedSurfaces.add(surface);
    showToast({ message: getTranslator().t(`surfaces.${surface}Failed`), isError: true });
  };
}

/** Reconciles now, after every change and on every return to the foreground. Returns a function that stops. */
export function startSurfaceSync({ notifier, widgetBridge }: Services): () => void {
  useAlertPermissionStore.setState({ permission: null });
  const reconciler = new SurfaceReconciler({
    notifier,
    widgetBridge,
    getInput: getSurfaceInput,
    onPermission: (permission) => useAlertPermissionStore.setState({ permission }),
    onError: createErrorHandler(),
  });
  activeReconciler = reconciler;
  const unsubscribeFromSchedule = useScheduleStore.subscribe(() => void reconciler.reconcile());
  const unsubscribeFromSettings = useSettingsStore.subscribe(() => void reconciler.reconcile());
  const unsubscribeFromForeground = addForegroundListener(
    () => void reconciler.reconcile({ isForced: true }),
  );
  void reconciler.reconcile();
  return () => {
    unsubscribeFromSchedule();
    unsubscribeFromSettings();
    unsubscribeFromForeground();
  };
}

/** Shows the permission prompt, or opens the system setting once the prompt has been answered. */
export function configureAlertPermission(): void {
  if (!activeReconciler) throw new Error('configureAlertPermission was called before startSurfaceSync');
  void activeReconciler.configurePermission();
}
