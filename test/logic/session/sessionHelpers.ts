import { applyChange } from '@/lib/session/applyChange';
import { findPlayerMatch, listMatches } from '@/lib/session/matches';
import { endMatches, startMatches } from '@/lib/session/matchTransitions';
import type { SessionChange } from '@/lib/session/SessionChange';
import type { Round, Schedule } from '@/lib/session/types';

export const CONTEXT = { seed: 7 };

export async function applyChanges(schedule: Schedule, ...changes: SessionChange[]) {
  let result = schedule;
  for (const change of changes) result = await applyChange(result, change, CONTEXT);
  return result;
}

/** Starts and ends every match of the first roundCount rounds. */
export function playRounds(schedule: Schedule, roundCount: number) {
  return listMatches(schedule)
    .filter((match) => match.roundIndex < roundCount)
    .reduce((result, match) => endMatches(startMatches(result, [match], 0), [match], 1), schedule);
}

export function isPresent(round: Round, key: string) {
  return round.resting.includes(key) || findPlayerMatch(round, key) !== undefined;
}

export function countRests(rounds: readonly Round[], key: string) {
  return rounds.filter((round) => round.resting.includes(key)).length;
}
