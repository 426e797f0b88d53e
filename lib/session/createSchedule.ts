import { createEmptyRound, planRounds, type PlanningContext } from './planRounds';
import { listActivePlayers } from './players';
import type { PlayerPair, Schedule, ScheduleDraft } from './types';

export function createSchedule(
  { roundCount, ...settings }: ScheduleDraft,
  identity: Pick<Schedule, 'id' | 'createdAt'>,
  context: PlanningContext,
): Promise<Schedule> {
  const rounds = Array.from({ length: roundCount }, () => createEmptyRound());
  return planRounds({ ...settings, ...identity, seed: context.seed, rounds }, context);
}

/** Returns a draft with the settings of schedule and the players who were there at its end. */
export function createDraftFromSchedule(schedule: Schedule): ScheduleDraft {
  const { id, seed, createdAt, rounds, ...settings } = schedule;
  const players = listActivePlayers(schedule);
  const isPairActive = (pair: PlayerPair): boolean =>
    pair.every((key) => players.some((player) => player.key === key));
  return {
    ...settings,
    players,
    roundCount: rounds.length,
    fixedPairs: settings.fixedPairs.filter(isPairActive),
    separatedPairs: settings.separatedPairs.filter(isPairActive),
  };
}
