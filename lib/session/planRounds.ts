import { generateSchedule } from '@/lib/scheduling/generateSchedule';
import { PLAYERS_PER_COURT } from '@/lib/scheduling/sizes';
import type { FixedRound, OpenRound } from '@/lib/scheduling/types';
import {
  convertFromPlannedRound,
  convertToPlannedRound,
  getPairingOptions,
  getPlayerIndex,
} from './playerIndexes';
import { listActivePlayers } from './players';
import { isRoundStarted } from './progress';
import type { PlayerKey, Round, Schedule, ScheduleSettings } from './types';

export type PlanningContext = { seed: number; onProgress?: (fraction: number) => void };

/** Returns a round without matches, which planRounds fills. */
export function createEmptyRound(sittingOut: PlayerKey[] = []): Round {
  return { matches: [], resting: [], sittingOut };
}

/** Returns the number of courts that can be filled while sitOutCount players sit out. */
export function countPlayableCourts(settings: ScheduleSettings, sitOutCount: number): number {
  const availableCount = listActivePlayers(settings).length - sitOutCount;
  return Math.min(settings.courtCount, Math.floor(availableCount / PLAYERS_PER_COURT));
}

function createRoundRequest(schedule: Schedule, round: Round): FixedRound | OpenRound {
  const { players } = schedule;
  if (round.matches.length > 0) return { kind: 'fixed', ...convertToPlannedRound(players, round) };
  return {
    kind: 'open',
    courtCount: countPlayableCourts(schedule, round.sittingOut.length),
    activePlayers: listActivePlayers(schedule).map(({ key }) => getPlayerIndex(players, key)),
    sittingOutPlayers: round.sittingOut.map((key) => getPlayerIndex(players, key)),
  };
}

/** Fills the empty rounds of schedule with its active players. The other rounds count as history. */
export async function planRounds(
  schedule: Schedule,
  { seed, onProgress }: PlanningContext,
): Promise<Schedule> {
  if (schedule.rounds.every((round) => round.matches.length > 0)) return schedule;
  const { players, start1234, mixGroups } = schedule;
  const plannedRounds = await generateSchedule(
    {
      playerCount: players.length,
      rounds: schedule.rounds.map((round) => createRoundRequest(schedule, round)),
      seed,
      start1234,
      mixGroups,
      ...getPairingOptions(schedule),
    },
    onProgress,
  );
  const rounds = schedule.rounds.map((round, index) =>
    round.matches.length > 0
      ? round
      : convertFromPlannedRound(players, plannedRounds[index], round.sittingOut),
  );
  return { ...schedule, seed, rounds };
}

/** Empties the rounds in which no match has started. Players who are still here keep their sit-outs. */
export function clearUnstartedRounds(schedule: Schedule): Schedule {
  const activeKeys = listActivePlayers(schedule).map((player) => player.key);
  const rounds = schedule.rounds.map((round) =>
    isRoundStarted(round)
      ? round
      : createEmptyRound(round.sittingOut.filter((key) => activeKeys.includes(key))),
  );
  return { ...schedule, rounds };
}
