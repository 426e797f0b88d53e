import { findOptionConflicts } from './findOptionConflicts';
import { listAvailablePlayers, listPresentPlayers } from './rounds';
import {
  COURT_RANGES,
  MAX_LEVEL,
  MAX_PLAYER_COUNT,
  MAX_ROUND_COUNT,
  MAX_TOTAL_PLAYER_COUNT,
  MIN_LEVEL,
  MIN_PLAYER_COUNT,
  PLAYERS_PER_COURT,
} from './sizes';
import type { FixedRound, OpenRound, ScheduleRequest } from './types';

const MAX_SEED = 2 ** 32 - 1;

/** Throws a RangeError that names the first invalid parameter of request and its value. */
export function validateRequest(request: ScheduleRequest): void {
  const { playerCount, rounds, seed } = request;
  validateInteger('playerCount', playerCount, MIN_PLAYER_COUNT, MAX_TOTAL_PLAYER_COUNT);
  validateInteger('rounds.length', rounds.length, 1, MAX_ROUND_COUNT);
  validateInteger('seed', seed, 0, MAX_SEED);
  rounds.forEach((round, index) => validateRound(`rounds[${index}]`, round, playerCount));
  validateOptions(request);
}

function validateRound(name: string, round: FixedRound | OpenRound, playerCount: number): void {
  if (round.kind === 'fixed') {
    validateInteger(`${name}.matches.length`, round.matches.length, 0, COURT_RANGES.length);
    validatePlayers(name, listPresentPlayers(round), playerCount);
    return;
  }
  const { courtCount, activePlayers, sittingOutPlayers } = round;
  validateInteger(`${name}.courtCount`, courtCount, 1, COURT_RANGES.length);
  validateInteger(`${name}.activePlayers.length`, activePlayers.length, MIN_PLAYER_COUNT, MAX_PLAYER_COUNT);
  validatePlayers(`${name}.activePlayers`, activePlayers, playerCount);
  const availableCount = listAvailablePlayers(round).length;
  if (availableCount + sittingOutPlayers.length !== activePlayers.length) {
    throw new RangeError(`${name}.sittingOutPlayers [${sittingOutPlayers}] is not a subset of activePlayers`);
  }
  if (availableCount < PLAYERS_PER_COURT * courtCount) {
    throw new RangeError(
      `${name}.courtCount ${courtCount} is too high for ${availableCount} available players`,
    );
  }
}

function validateOptions(request: ScheduleRequest): void {
  const { playerCount, fixedPairs, separatedPairs, genders, levels } = request;
  fixedPairs?.forEach((pair, index) => validatePlayers(`fixedPairs[${index}]`, pair, playerCount));
  separatedPairs?.forEach((pair, index) => validatePlayers(`separatedPairs[${index}]`, pair, playerCount));
  if (genders) validateInteger('genders.length', genders.length, playerCount, playerCount);
  if (levels) validateInteger('levels.length', levels.length, playerCount, playerCount);
  levels?.forEach((level, index) =>
    validateInteger(`levels[${index}]`, level ?? MIN_LEVEL, MIN_LEVEL, MAX_LEVEL),
  );
  if (!fixedPairs) return;

  // The other kinds of conflict can arise from a change during a session, and the search tolerates them.
  const conflict = findOptionConflicts(request).find(
    ({ kind }) => kind === 'playerInTwoFixedPairs' || kind === 'fixedAndSeparated',
  );
  if (conflict)
    throw new RangeError(`fixedPairs has the conflict ${conflict.kind} for players [${conflict.players}]`);
}

function validatePlayers(name: string, players: readonly number[], playerCount: number): void {
  const playerName = `${name} player`;
  for (const player of players) validateInteger(playerName, player, 0, playerCount - 1);
  if (new Set(players).size < players.length) throw new RangeError(`${name} [${players}] repeats a player`);
}

function validateInteger(name: string, value: number, min: number, max: number): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} ${value} is not an integer in ${min}–${max}`);
  }
}
