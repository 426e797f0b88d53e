import { listIndexes } from './arrays';
import { includesTeam } from './rounds';
import { PLAYERS_PER_COURT } from './sizes';
import type { PairingOptions, Team } from './types';

export type OptionConflict = {
  kind: 'playerInTwoFixedPairs' | 'fixedAndSeparated' | 'start1234Conflict' | 'noPartnerLeft';
  players: number[];
};

export type ConflictQuery = PairingOptions & { playerCount: number; start1234: boolean };

/** Returns the contradictions in the pairing options, each of which blocks generating. */
export function findOptionConflicts(query: ConflictQuery): OptionConflict[] {
  const { playerCount, start1234, fixedPairs = [], separatedPairs = [] } = query;
  const players = listIndexes(playerCount);
  const createConflicts = (
    kind: OptionConflict['kind'],
    groups: readonly (readonly number[])[],
  ): OptionConflict[] => groups.map((group) => ({ kind, players: [...group] }));

  const doublyPairedPlayers = players.filter(
    (player) => new Set(fixedPairs.filter((pair) => pair.includes(player)).flat()).size > 2,
  );
  const singlePlayers = players.filter((player) => !fixedPairs.some((pair) => pair.includes(player)));
  const partnerlessPlayers = singlePlayers.filter((player) =>
    singlePlayers.every((other) => other === player || includesTeam(separatedPairs, [player, other])),
  );

  return [
    ...createConflicts(
      'playerInTwoFixedPairs',
      doublyPairedPlayers.map((player) => [player]),
    ),
    ...createConflicts(
      'fixedAndSeparated',
      fixedPairs.filter((pair) => includesTeam(separatedPairs, pair)),
    ),
    ...createConflicts('start1234Conflict', start1234 ? findOpeningConflicts(players, query) : []),
    ...createConflicts(
      'noPartnerLeft',
      partnerlessPlayers.map((player) => [player]),
    ),
  ];
}

/** Returns the fixed and separated pairs that contradict a match between the first four of players. */
export function findOpeningConflicts(
  players: readonly number[],
  { fixedPairs = [], separatedPairs = [] }: PairingOptions,
): Team[] {
  const openingPlayers = players.slice(0, PLAYERS_PER_COURT);
  const [a, b, c, d] = openingPlayers;
  const openingTeams: Team[] = [
    [a, b],
    [c, d],
  ];
  return [
    ...fixedPairs.filter(
      (pair) =>
        pair.every((player) => players.includes(player)) &&
        pair.some((player) => openingPlayers.includes(player)) &&
        !includesTeam(openingTeams, pair),
    ),
    ...separatedPairs.filter((pair) => includesTeam(openingTeams, pair)),
  ];
}
