import { listIndexes } from './arrays';
import { convertLineupToRound } from './rounds';
import { isSplitSize, MAX_PLAYER_COUNT, PLAYERS_PER_COURT } from './sizes';
import type { PlannedRound } from './types';

/**
 * The content of tables.json: the tables of each size, shortest first. A table lists the players on court,
 * one base-20 digit each, with a space between rounds. It serves every round count above that of the
 * table before it.
 */
export type StoredTables = Record<string, readonly string[]>;

export type TableSize = { playerCount: number; courtCount: number; mixGroups: boolean };

export function getTableKey({ playerCount, courtCount, mixGroups }: TableSize): string {
  return `${playerCount}/${courtCount}${mixGroups && isSplitSize(playerCount, courtCount) ? '/mixGroups' : ''}`;
}

export function encodeTable(rounds: readonly PlannedRound[]): string {
  return rounds
    .map(({ matches }) =>
      matches
        .flat(2)
        .map((player) => player.toString(MAX_PLAYER_COUNT))
        .join(''),
    )
    .join(' ');
}

export function countTableRounds(table: string): number {
  return table.split(' ').length;
}

/** Returns the first roundCount rounds of table, in which players[index] replaces each table index. */
export function decodeTable(table: string, roundCount: number, players: readonly number[]): PlannedRound[] {
  const digits = listIndexes(players.length).map((index) => index.toString(MAX_PLAYER_COUNT));
  return table.split(' ', roundCount).map((round) => {
    const playing = round.split('').map((digit) => players[digits.indexOf(digit)]);
    const resting = players.filter((player) => !playing.includes(player));
    return convertLineupToRound([...playing, ...resting], playing.length / PLAYERS_PER_COURT);
  });
}
