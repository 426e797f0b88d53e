import { listIndexes } from './arrays';
import { PLAYERS_PER_COURT } from './sizes';
import type { FixedRound, OpenRound, PlannedRound, Team } from './types';

/** Returns roundCount open rounds in which all playerCount players take part. */
export function createOpenRounds(playerCount: number, courtCount: number, roundCount: number): OpenRound[] {
  const activePlayers = listIndexes(playerCount);
  return listIndexes(roundCount).map(() => ({
    kind: 'open',
    courtCount,
    activePlayers,
    sittingOutPlayers: [],
  }));
}

export function listPresentPlayers(round: FixedRound | OpenRound): readonly number[] {
  return round.kind === 'open' ? round.activePlayers : [...round.matches.flat(2), ...round.resting];
}

/** Returns the players of round who do not sit out, in the order of activePlayers. */
export function listAvailablePlayers({ activePlayers, sittingOutPlayers }: OpenRound): number[] {
  return activePlayers.filter((player) => !sittingOutPlayers.includes(player));
}

/** Reads players as a, b, c, d of the match a·b vs c·d for each court, followed by the resting players. */
export function convertLineupToRound(players: readonly number[], courtCount: number): PlannedRound {
  return {
    matches: listIndexes(courtCount).map((courtIndex) => {
      const slot = courtIndex * PLAYERS_PER_COURT;
      return [
        [players[slot], players[slot + 1]],
        [players[slot + 2], players[slot + 3]],
      ];
    }),
    resting: players.slice(courtCount * PLAYERS_PER_COURT).sort((a, b) => a - b),
  };
}

/** True when teams holds the players of team, in either order. */
export function includesTeam(teams: readonly Team[], [a, b]: Team): boolean {
  return teams.some((team) => team.includes(a) && team.includes(b));
}
