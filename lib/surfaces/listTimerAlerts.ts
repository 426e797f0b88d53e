import { getDeadline, listRunningMatches } from '@/lib/session/matches';
import type { SurfaceInput, TimerAlert } from './types';

export const ALERT_ID_PREFIX = 'alert-';

/** Returns one alert for each deadline of the running matches, past deadlines included. */
export function listTimerAlerts({ schedule, translator: { t } }: SurfaceInput): TimerAlert[] {
  if (!schedule) return [];
  const courtTitlesByDeadline = new Map<number, string[]>();
  for (const match of listRunningMatches(schedule)) {
    const deadline = getDeadline(match, schedule.timerMinutes);
    if (deadline === undefined) continue;
    const courtTitle = t('common.court', { number: match.courtIndex + 1 });
    courtTitlesByDeadline.set(deadline, [...(courtTitlesByDeadline.get(deadline) ?? []), courtTitle]);
  }
  return [...courtTitlesByDeadline].map(([deadline, courtTitles]) => ({
    id: `${ALERT_ID_PREFIX}${deadline}`,
    deadline,
    title: t('surfaces.alertTitle', { courts: courtTitles.join(t('common.listSeparator')) }),
    body: t('surfaces.alertBody', { count: schedule.timerMinutes }),
    channelName: t('surfaces.alertChannel'),
  }));
}
