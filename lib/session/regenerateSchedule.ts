import { clearUnstartedRounds, createEmptyRound, planRounds, type PlanningContext } from './planRounds';
import { listPendingSitOuts } from './progress';
import type { Schedule } from './types';

/** With the 3 schedules of 4 players and 1 round, this many attempts all repeat with probability 3^−20. */
const MAX_ATTEMPT_COUNT = 20;

export type RegenerationScope = 'remainingRounds' | 'allRounds';

/** Returns a string that is equal for schedules that differ only in courts, sides and name order. */
function getPairingSignature({ rounds }: Schedule): string {
  return JSON.stringify(
    rounds.map((round) =>
      round.matches.map(({ teamA, teamB }) => [[...teamA].sort(), [...teamB].sort()].sort()).sort(),
    ),
  );
}

/** Empties every round. Those who were to sit out the next round sit out the first, which is now next. */
function clearAllRounds(schedule: Schedule): Schedule {
  const sitOuts = listPendingSitOuts(schedule);
  return {
    ...schedule,
    rounds: schedule.rounds.map((_, index) => createEmptyRound(index === 0 ? sitOuts : [])),
  };
}

/** Plans the rounds in scope again for the current players, with other pairings if any are found. */
export async function regenerateSchedule(
  schedule: Schedule,
  scope: RegenerationScope,
  context: PlanningContext,
): Promise<Schedule> {
  const clearedSchedule = scope === 'allRounds' ? clearAllRounds(schedule) : clearUnstartedRounds(schedule);
  const previousSignature = getPairingSignature(schedule);
  for (let attempt = 1; ; attempt++) {
    const result = await planRounds(clearedSchedule, { ...context, seed: (context.seed + attempt) >>> 0 });
    if (attempt === MAX_ATTEMPT_COUNT || getPairingSignature(result) !== previousSignature) return result;
  }
}
