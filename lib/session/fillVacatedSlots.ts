import { getRelaxations } from './getRelaxations';
import { findMatch, findPlayerMatch, listMatches, listMatchPlayers } from './matches';
import { replaceRound } from './matchTransitions';
import { isRoundStarted } from './progress';
import { isOnCourt, listFreePlayers, swapPlayers } from './swapPlayers';
import type { MatchPosition, PlayerKey, Round, Schedule } from './types';

/** Each weight exceeds the largest possible sum of the terms below it. A rest counts −1. */
const PENALTIES = { onCourt: 100_000, brokenOption: 10_000, relaxation: 100 };

/** Returns how undesirable it is that substitute replaces vacatingKey. Players with more rests go first. */
function getSubstitutionPenalty(
  schedule: Schedule,
  roundIndex: number,
  vacatingKey: PlayerKey,
  substitute: PlayerKey,
): number {
  const result = swapPlayers(schedule, roundIndex, [vacatingKey, substitute]);
  const teams = result.rounds[roundIndex].matches.flatMap((match) => [match.teamA, match.teamB]);
  const team = teams.find((item) => item.includes(substitute)) ?? [];
  const breaksOption =
    schedule.fixedPairs.some((pair) => pair.includes(substitute)) ||
    schedule.separatedPairs.some((pair) => pair.every((key) => team.some((member) => member === key)));
  return (
    PENALTIES.onCourt * Number(isOnCourt(schedule, substitute)) +
    PENALTIES.brokenOption * Number(breaksOption) +
    PENALTIES.relaxation * getRelaxations(result)[roundIndex].flat().length -
    schedule.rounds.slice(0, roundIndex).filter((round) => round.resting.includes(substitute)).length
  );
}

function findSubstitute(
  schedule: Schedule,
  roundIndex: number,
  vacatingKey: PlayerKey,
): PlayerKey | undefined {
  const round = schedule.rounds[roundIndex];
  return listFreePlayers(schedule, round)
    .filter((key) => !round.sittingOut.includes(key))
    .map((key) => ({ key, penalty: getSubstitutionPenalty(schedule, roundIndex, vacatingKey, key) }))
    .sort((a, b) => a.penalty - b.penalty)
    .at(0)?.key;
}

/** Returns round without the match of key, whose other players then rest. */
function cancelMatch(round: Round, key: PlayerKey): Round {
  const match = findPlayerMatch(round, key);
  if (!match) return round;
  return {
    ...round,
    matches: round.matches.filter((item) => item !== match),
    resting: [...round.resting, ...listMatchPlayers(match).filter((item) => item !== key)],
  };
}

/**
 * Takes vacatingKey, who has left, out of the pending matches of started rounds. A free player takes each
 * slot; without one the match is cancelled.
 */
export function fillVacatedSlots(schedule: Schedule, vacatingKey: PlayerKey): Schedule {
  let result = schedule;
  for (const [roundIndex, round] of schedule.rounds.entries()) {
    if (!isRoundStarted(round) || findPlayerMatch(round, vacatingKey)?.state !== 'pending') continue;
    const substitute = findSubstitute(result, roundIndex, vacatingKey);
    result = substitute
      ? swapPlayers(result, roundIndex, [vacatingKey, substitute])
      : replaceRound(result, roundIndex, cancelMatch(round, vacatingKey));
  }
  return result;
}

/** Returns the matches that fillVacatedSlots would cancel for lack of a free player. */
export function listCancelledMatches(schedule: Schedule, vacatingKey: PlayerKey): MatchPosition[] {
  const result = fillVacatedSlots(schedule, vacatingKey);
  return listMatches(schedule).filter((match) => !findMatch(result, match));
}
