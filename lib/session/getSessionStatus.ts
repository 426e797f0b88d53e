import { getPlayerLabels, listActivePlayers } from './players';
import { getCurrentRoundIndex, getProgress, isFinished, listCourtMatches } from './progress';
import type { MatchPosition, PlayerKey, Round, Schedule } from './types';

export type CourtStatus = MatchPosition & {
  teamALabels: string[];
  teamBLabels: string[];
} & ({ state: 'waiting' | 'done' } | { state: 'playing'; startedAt: number });

/** Where a session stands. Players appear as labels only. */
export type SessionStatus = {
  roundIndex: number;
  roundCount: number;
  doneCount: number;
  matchCount: number;
  isFinished: boolean;
  /** In court order. */
  courts: CourtStatus[];
  /** The resters of the current round, without those who have left. */
  restingLabels: string[];
  /** The resters of the round after the current one. Empty in the last round. */
  nextRestingLabels: string[];
};

/** labels defaults to the full names. */
export function getSessionStatus(
  schedule: Schedule,
  labels = getPlayerLabels(schedule.players),
): SessionStatus {
  const roundIndex = getCurrentRoundIndex(schedule);
  const listLabels = (keys: readonly PlayerKey[]): string[] => keys.map((key) => labels[key]);
  const activeKeys = listActivePlayers(schedule).map((player) => player.key);
  const listRestingLabels = (round: Round | undefined): string[] =>
    listLabels(round?.resting.filter((key) => activeKeys.includes(key)) ?? []);
  const courts = listCourtMatches(schedule).map((match): CourtStatus => {
    const court = {
      roundIndex: match.roundIndex,
      courtIndex: match.courtIndex,
      teamALabels: listLabels(match.teamA),
      teamBLabels: listLabels(match.teamB),
    };
    if (match.state === 'running') return { ...court, state: 'playing', startedAt: match.startedAt };
    return { ...court, state: match.state === 'pending' ? 'waiting' : 'done' };
  });
  return {
    roundIndex,
    roundCount: schedule.rounds.length,
    ...getProgress(schedule),
    isFinished: isFinished(schedule),
    courts,
    restingLabels: listRestingLabels(schedule.rounds[roundIndex]),
    nextRestingLabels: listRestingLabels(schedule.rounds.at(roundIndex + 1)),
  };
}
