import type { AlertPermission, Notifier } from '@/lib/services/Notifier';
import type { LockScreenContent, TimerAlert } from '@/lib/surfaces/types';

type NotifierCall =
  | { method: 'scheduleAlert' | 'cancelAlert'; id: string }
  | { method: 'requestPermission' }
  | { method: 'openSettings'; permission: AlertPermission };

/** Models the system's notification center. An alert counts as delivered once Date.now() reaches its deadline. */
export class FakeNotifier implements Notifier {
  lockScreenNeedsPermission = false;
  permission: AlertPermission = 'granted';
  /** The answer to the permission prompt. A pending promise leaves the prompt open. */
  promptAnswer: AlertPermission | Promise<AlertPermission> = 'granted';
  lockScreen: LockScreenContent | null = null;
  readonly calls: NotifierCall[] = [];
  private readonly alerts = new Map<string, TimerAlert>();
  private pressListener: (() => void) | undefined;
  private hasLaunchPress = false;

  get scheduledAlerts(): TimerAlert[] {
    return [...this.alerts.values()].filter((alert) => alert.deadline > Date.now());
  }

  get deliveredAlerts(): TimerAlert[] {
    return [...this.alerts.values()].filter((alert) => alert.deadline <= Date.now());
  }

  /** While the app is not running, the press is reported at its launch. */
  pressNotification() {
    if (this.pressListener) this.pressListener();
    else this.hasLaunchPress = true;
  }

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.calls.push({ method: 'requestPermission' });
    this.permission = await this.promptAnswer;
  }

  async openSettings(permission: AlertPermission) {
    this.calls.push({ method: 'openSettings', permission });
  }

  async listAlertIds() {
    return [...this.alerts.keys()];
  }

  async scheduleAlert(alert: TimerAlert) {
    this.calls.push({ method: 'scheduleAlert', id: alert.id });
    this.alerts.set(alert.id, alert);
  }

  async cancelAlert(id: string) {
    this.calls.push({ method: 'cancelAlert', id });
    this.alerts.delete(id);
  }

  async showLockScreen(content: LockScreenContent) {
    this.lockScreen = content;
  }

  async hideLockScreen() {
    this.lockScreen = null;
  }

  addPressListener(listener: () => void) {
    this.pressListener = listener;
    if (this.hasLaunchPress) listener();
    this.hasLaunchPress = false;
    return () => {
      this.pressListener = undefined;
    };
  }
}

export function createFakeNotifier(): FakeNotifier {
  return new FakeNotifier();
}
