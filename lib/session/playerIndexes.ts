import type { PairingOptions, PlannedRound, Team } from '@/lib/scheduling/types';
import type { PlayerKey, PlayerPair, PlayerRef, Round, ScheduleSettings } from './types';

// Conversions between a schedule's player keys and the generator's player indexes.

export function getPlayerIndex(players: readonly PlayerRef[], key: PlayerKey): number {
  return players.findIndex((player) => player.key === key);
}

function convertPair(players: readonly PlayerRef[], [first, second]: PlayerPair): Team {
  return [getPlayerIndex(players, first), getPlayerIndex(players, second)];
}

export function convertToPlannedRound(players: readonly PlayerRef[], round: Round): PlannedRound {
  return {
    matches: round.matches.map(({ teamA, teamB }) => [
      convertPair(players, teamA),
      convertPair(players, teamB),
    ]),
    resting: round.resting.map((key) => getPlayerIndex(players, key)),
  };
}

export function convertFromPlannedRound(
  players: readonly PlayerRef[],
  round: PlannedRound,
  sittingOut: PlayerKey[],
): Round {
  const getKeys = ([first, second]: Team): PlayerPair => [players[first].key, players[second].key];
  return {
    matches: round.matches.map(([teamA, teamB], courtIndex) => ({
      courtIndex,
      teamA: getKeys(teamA),
      teamB: getKeys(teamB),
      state: 'pending',
    })),
    resting: [...round.resting].sort((a, b) => a - b).map((index) => players[index].key),
    sittingOut,
  };
}

export function getPairingOptions(settings: ScheduleSettings): PairingOptions & { fixedPairs: Team[] } {
  const { players } = settings;
  return {
    fixedPairs: settings.fixedPairs.map((pair) => convertPair(players, pair)),
    separatedPairs: settings.separatedPairs.map((pair) => convertPair(players, pair)),
    genders: settings.mixedDoubles ? players.map((player) => player.gender ?? null) : undefined,
    levels: settings.balanceLevels ? players.map((player) => player.level ?? null) : undefined,
  };
}
