import type { LockScreenContent, TimerAlert } from '@/lib/surfaces/types';

/** "inexact": Android allows notifications but not exact alarms, so an alert can arrive minutes late. */
export type AlertPermission = 'undetermined' | 'denied' | 'inexact' | 'granted';

/** Timer alerts and the lock-screen clock. Only SurfaceReconciler changes them. */
export type Notifier = {
  /** True where the lock-screen clock is itself a notification. */
  lockScreenNeedsPermission: boolean;
  getPermission: () => Promise<AlertPermission>;
  /** Resolves when the system prompt has been answered. */
  requestPermission: () => Promise<void>;
  /** Opens the system setting that changes permission. */
  openSettings: (permission: AlertPermission) => Promise<void>;
  /** Returns the ids of the scheduled and the delivered alerts, those of earlier launches included. */
  listAlertIds: () => Promise<string[]>;
  /** Replaces a scheduled alert that has the same id. */
  scheduleAlert: (alert: TimerAlert) => Promise<void>;
  /** Removes the alert, whether it is scheduled or delivered. */
  cancelAlert: (id: string) => Promise<void>;
  /** Replaces the lock-screen clocks, those of earlier launches included. */
  showLockScreen: (content: LockScreenContent) => Promise<void>;
  hideLockScreen: () => Promise<void>;
  /** Reports presses on notifications, the one that launched the app included. Returns an unsubscribe function. */
  addPressListener: (listener: () => void) => () => void;
};
