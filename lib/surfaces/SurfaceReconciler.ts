import type { AlertPermission, Notifier } from '@/lib/services/Notifier';
import type { WidgetBridge } from '@/lib/services/WidgetBridge';
import { listRunningMatches } from '@/lib/session/matches';
import { getLockScreenContent } from './getLockScreenContent';
import { getWidgetContent } from './getWidgetContent';
import { listTimerAlerts } from './listTimerAlerts';
import { SurfaceUpdater } from './SurfaceUpdater';
import type { SurfaceInput, TimerAlert } from './types';

/** iOS rounds a deadline down to a whole second, and rejects one in the past. */
const MIN_ALERT_DELAY_MS = 1000;

export type Surface = 'alerts' | 'lockScreen' | 'widget';

type SurfaceReconcilerOptions = {
  notifier: Notifier;
  widgetBridge: WidgetBridge;
  getInput: () => SurfaceInput;
  onPermission: (permission: AlertPermission) => void;
  onError: (surface: Surface, error: unknown) => void;
};

/**
 * Makes the alerts, the lock screen and the widget match the schedule. Each surface updates on its own, so
 * a failure or a delay in one does not affect the others. No method rejects: errors go to onError.
 */
export class SurfaceReconciler {
  private readonly updaters: { update: (isForced: boolean) => Promise<void> }[];
  private hasRequestedPermission = false;

  constructor(private readonly options: SurfaceReconcilerOptions) {
    const { notifier, widgetBridge, getInput, onError } = options;
    this.updaters = [
      new SurfaceUpdater({
        getContent: () => listTimerAlerts(getInput()),
        applyContent: (alerts) => this.applyAlerts(alerts),
        onError: (error) => onError('alerts', error),
      }),
      new SurfaceUpdater({
        getContent: () => getLockScreenContent(getInput()),
        applyContent: (content) => (content ? notifier.showLockScreen(content) : notifier.hideLockScreen()),
        onError: (error) => onError('lockScreen', error),
      }),
      new SurfaceUpdater({
        getContent: () => getWidgetContent(getInput()),
        applyContent: (content) => widgetBridge.updateWidget(content),
        onError: (error) => onError('widget', error),
      }),
    ];
  }

  /** isForced also reapplies unchanged content, for when the system's state or permissions may have changed. */
  async reconcile({ isForced = false } = {}): Promise<void> {
    await Promise.all([
      ...this.updaters.map((updater) => updater.update(isForced)),
      this.requestPermissionOnce().catch((error: unknown) => this.options.onError('alerts', error)),
    ]);
  }

  /** Shows the permission prompt if it has never been answered, and the system setting otherwise. */
  async configurePermission(): Promise<void> {
    const { notifier, onError } = this.options;
    try {
      const permission = await notifier.getPermission();
      await (permission === 'undetermined'
        ? notifier.requestPermission()
        : notifier.openSettings(permission));
    } catch (error) {
      onError('alerts', error);
    }
    await this.reconcile({ isForced: true });
  }

  private async applyAlerts(alerts: readonly TimerAlert[]): Promise<void> {
    const { notifier, onPermission } = this.options;
    for (const id of await notifier.listAlertIds()) {
      if (!alerts.some((alert) => alert.id === id)) await notifier.cancelAlert(id);
    }
    const permission = await notifier.getPermission();
    onPermission(permission);
    if (permission === 'undetermined' || permission === 'denied') return;
    for (const alert of alerts) {
      if (alert.deadline - Date.now() > MIN_ALERT_DELAY_MS) await notifier.scheduleAlert(alert);
    }
  }

  private isPermissionNeeded(): boolean {
    const { schedule } = this.options.getInput();
    if (!schedule || listRunningMatches(schedule).length === 0) return false;
    return schedule.timerMinutes > 0 || this.options.notifier.lockScreenNeedsPermission;
  }

  private async requestPermissionOnce(): Promise<void> {
    if (this.hasRequestedPermission || !this.isPermissionNeeded()) return;
    this.hasRequestedPermission = true;
    if ((await this.options.notifier.getPermission()) === 'undetermined') await this.configurePermission();
  }
}
