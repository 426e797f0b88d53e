import { findOpeningPlayers } from './findOpeningPlayers';
import { shuffleItems, type Random } from './random';
import { countTableRounds, decodeTable, getTableKey, type StoredTables } from './tableFormat';
import storedTables from './tables.json';
import type { OpenRound, PlannedRound, ScheduleRequest } from './types';

const TABLES: Partial<StoredTables> = storedTables;

/** Returns a stored table with its players permuted, or undefined when no table fits request. */
export function findTableSchedule(request: ScheduleRequest, random: Random): PlannedRound[] | undefined {
  const round = findUniformRound(request);
  if (!round || hasPairingOptions(request)) return undefined;
  const { activePlayers, courtCount } = round;
  const roundCount = request.rounds.length;
  const key = getTableKey({ playerCount: activePlayers.length, courtCount, mixGroups: request.mixGroups });
  const table = TABLES[key]?.find((candidate) => countTableRounds(candidate) >= roundCount);
  if (!table) return undefined;

  const openingPlayers = findOpeningPlayers(request);
  if (openingPlayers.length === 0) return decodeTable(table, roundCount, shuffleItems(random, activePlayers));

  // Every table opens with 0·1 vs 2·3, and any order of the teams and their players keeps that match.
  const teams = [openingPlayers.slice(0, 2), openingPlayers.slice(2)];
  const players = [
    ...shuffleItems(random, teams).flatMap((team) => shuffleItems(random, team)),
    ...shuffleItems(random, activePlayers.slice(openingPlayers.length)),
  ];
  const [{ matches, resting }, ...laterRounds] = decodeTable(table, roundCount, players);
  const [a, b, c, d] = openingPlayers;
  return [
    {
      matches: [
        [
          [a, b],
          [c, d],
        ],
        ...matches.slice(1),
      ],
      resting,
    },
    ...laterRounds,
  ];
}

/** Returns the first round when every round is open and has the same courts and players, with no sit-outs. */
function findUniformRound({ rounds }: ScheduleRequest): OpenRound | undefined {
  const [firstRound] = rounds;
  if (firstRound.kind === 'fixed') return undefined;
  const isUniform = rounds.every(
    (round) =>
      round.kind === 'open' &&
      round.courtCount === firstRound.courtCount &&
      round.sittingOutPlayers.length === 0 &&
      round.activePlayers.length === firstRound.activePlayers.length &&
      round.activePlayers.every((player) => firstRound.activePlayers.includes(player)),
  );
  return isUniform ? firstRound : undefined;
}

function hasPairingOptions({
  fixedPairs = [],
  separatedPairs = [],
  genders = [],
  levels = [],
}: ScheduleRequest): boolean {
  return [...fixedPairs, ...separatedPairs, ...genders, ...levels].some((entry) => entry !== null);
}
