import { createEmptyRound, planRounds, type PlanningContext } from './planRounds';
import { listActivePlayers, selectPairs } from './players';
import type { Schedule, ScheduleDraft } from './types';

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
  return { ...settings, ...selectPairs(settings, players), players, roundCount: rounds.length };
}
