import { findPlayerMatch } from './matches';
import { replaceRound } from './matchTransitions';
import { listActivePlayers } from './players';
import type { PlayerKey, PlayerPair, Round, Schedule } from './types';

/** Returns the active players who have no match in round: its resters, and anyone who arrived since. */
export function listFreePlayers(schedule: Schedule, round: Round): PlayerKey[] {
  return listActivePlayers(schedule)
    .map((player) => player.key)
    .filter((key) => !findPlayerMatch(round, key));
}

export function isOnCourt(schedule: Schedule, key: PlayerKey): boolean {
  return schedule.rounds.some((round) => findPlayerMatch(round, key)?.state === 'running');
}

/**
 * A player of a pending match can swap with any such player but the partner, or with a free player.
 * A player of a running match can only be replaced by a free player who is not on a court.
 */
function canSwapPlayers(schedule: Schedule, roundIndex: number, [first, second]: PlayerPair): boolean {
  const round = schedule.rounds[roundIndex];
  const firstMatch = findPlayerMatch(round, first);
  const secondMatch = findPlayerMatch(round, second);
  if (firstMatch && secondMatch) {
    const arePartners =
      firstMatch === secondMatch && firstMatch.teamA.includes(first) === firstMatch.teamA.includes(second);
    return firstMatch.state === 'pending' && secondMatch.state === 'pending' && !arePartners;
  }
  const match = firstMatch ?? secondMatch;
  const substitute = firstMatch ? second : first;
  if (!match || !listActivePlayers(schedule).some(({ key }) => key === substitute)) return false;
  return match.state === 'pending' || (match.state === 'running' && !isOnCourt(schedule, substitute));
}

/** Returns the players of a round who can swap with selectedKey, or with anyone when it is undefined. */
export function listSwappablePlayers(
  schedule: Schedule,
  roundIndex: number,
  selectedKey: PlayerKey | undefined,
): PlayerKey[] {
  const keys = schedule.players.map((player) => player.key);
  const counterparts = selectedKey === undefined ? keys : [selectedKey];
  return keys.filter((key) =>
    counterparts.some((other) => canSwapPlayers(schedule, roundIndex, [key, other])),
  );
}

/**
 * Exchanges two players in one round. One who comes off rests, unless they have left.
 * Returns schedule itself when they cannot swap.
 */
export function swapPlayers(schedule: Schedule, roundIndex: number, pair: PlayerPair): Schedule {
  if (!canSwapPlayers(schedule, roundIndex, pair)) return schedule;
  const round = schedule.rounds[roundIndex];
  const [first, second] = pair;
  const swapKey = (key: PlayerKey): PlayerKey => (key === first ? second : key === second ? first : key);
  const swapTeam = ([left, right]: PlayerPair): PlayerPair => [swapKey(left), swapKey(right)];
  const isOutsidePair = (key: PlayerKey): boolean => !pair.includes(key);
  const activeKeys = listActivePlayers(schedule).map((player) => player.key);
  const newResters = pair.filter((key) => activeKeys.includes(key) && !findPlayerMatch(round, swapKey(key)));
  return replaceRound(schedule, roundIndex, {
    matches: round.matches.map((match) => ({
      ...match,
      teamA: swapTeam(match.teamA),
      teamB: swapTeam(match.teamB),
    })),
    resting: [...round.resting.filter(isOutsidePair), ...newResters],
    sittingOut: round.sittingOut.filter(isOutsidePair),
  });
}
