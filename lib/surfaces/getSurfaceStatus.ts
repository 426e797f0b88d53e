import { shortenLabels } from '@/lib/layout/shortenLabels';
import { getSessionStatus, type SessionStatus } from '@/lib/session/getSessionStatus';
import type { Schedule } from '@/lib/session/types';

/** Lets a pair fit one of three columns in the medium iOS widget. */
const MAX_LABEL_WIDTH_EM = 4.5;

/** Returns the session status with labels that are short enough for the widget and the lock screen. */
export function getSurfaceStatus(schedule: Schedule): SessionStatus {
  const labels = shortenLabels(
    schedule.players.map((player) => player.label),
    MAX_LABEL_WIDTH_EM,
  );
  const players = schedule.players.map((player, index) => ({ ...player, label: labels[index] }));
  return getSessionStatus({ ...schedule, players });
}
