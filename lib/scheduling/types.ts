/** Players are zero-based indexes throughout lib/scheduling. */
export type Team = readonly [number, number];

export type PlannedMatch = readonly [Team, Team];

/** One round, with one match per court. A player in neither `matches` nor `resting` is absent. */
export type PlannedRound = {
  matches: readonly PlannedMatch[];
  resting: readonly number[];
};

/** A round that the generator counts as history and returns unchanged. */
export type FixedRound = { kind: 'fixed' } & PlannedRound;

/** A round that the generator fills. */
export type OpenRound = {
  kind: 'open';
  courtCount: number;
  activePlayers: readonly number[];
  /** Subset of `activePlayers` that rests by choice. */
  sittingOutPlayers: readonly number[];
};

export type Gender = 'female' | 'male';

export type PairingOptions = {
  fixedPairs?: readonly Team[];
  separatedPairs?: readonly Team[];
  /** One entry per player. Its presence turns mixed doubles on. */
  genders?: readonly (Gender | null)[];
  /** One level from 1 to 5 per player. Its presence turns level balancing on. */
  levels?: readonly (number | null)[];
};

export type ScheduleRequest = PairingOptions & {
  /** Number of player indexes in use, absent players included. */
  playerCount: number;
  rounds: readonly (FixedRound | OpenRound)[];
  /** Unsigned 32-bit integer. */
  seed: number;
  /** Fixes court 1 of round 0, when that round is open, to its first four players who are not sitting out. */
  start1234: boolean;
  mixGroups: boolean;
};

/** A hard constraint that one match does not meet. */
export type Relaxation =
  { kind: 'repeatedMatch'; earlierRoundIndex: number } | { kind: 'previousPartner'; team: Team };
