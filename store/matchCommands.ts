import * as Haptics from 'expo-haptics';
import { endMatches, startMatches } from '@/lib/session/matchTransitions';
import type { MatchPosition } from '@/lib/session/types';
import { commitTransition } from './commitSchedule';
import { getTranslator } from './useSettingsStore';

/** Starts the matches at positions, and ends those that block them, as one undoable step. */
export function commitStart(positions: readonly MatchPosition[]): void {
  const { t } = getTranslator();
  const [{ roundIndex, courtIndex }] = positions;
  const message =
    positions.length > 1
      ? t('schedule.startedRound', { round: roundIndex + 1 })
      : t('schedule.startedCourt', { court: courtIndex + 1 });
  if (commitTransition((schedule) => startMatches(schedule, positions, Date.now()), message)) {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
  }
}

export function commitEnd(positions: readonly MatchPosition[]): void {
  const { t } = getTranslator();
  const message =
    positions.length > 1
      ? t('schedule.endedAll')
      : t('schedule.endedCourt', { court: positions[0].courtIndex + 1 });
  if (commitTransition((schedule) => endMatches(schedule, positions, Date.now()), message)) {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }
}
