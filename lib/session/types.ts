import type { Gender } from '@/lib/scheduling/types';

/** A member's id, "#n" in number mode, or "guest-…" for a name added during a session. */
export type PlayerKey = string;

/** A copy of a player's details, so that later roster edits do not change the schedule. */
export type PlayerRef = {
  key: PlayerKey;
  label: string;
  gender?: Gender;
  level?: number;
  hasLeft?: boolean;
};

export type PlayerPair = [PlayerKey, PlayerKey];

export type Score = { teamA: number; teamB: number };

type MatchBase = { courtIndex: number; teamA: PlayerPair; teamB: PlayerPair };

// Timestamps are epoch milliseconds.
export type PendingMatch = MatchBase & { state: 'pending' };
export type RunningMatch = MatchBase & { state: 'running'; startedAt: number };
export type DoneMatch = MatchBase & { state: 'done'; startedAt: number; endedAt: number; score?: Score };
export type Match = PendingMatch | RunningMatch | DoneMatch;

/** Identifies a match within its schedule. Both indexes are zero-based. */
export type MatchPosition = { roundIndex: number; courtIndex: number };

/** A player in neither `matches` nor `resting` was absent for the round. */
export type Round = {
  /** In court order. A court can be missing when too few players were left for it. */
  matches: Match[];
  resting: PlayerKey[];
  /** Subset of `resting` that rests by choice. */
  sittingOut: PlayerKey[];
};

export type ScheduleSettings = {
  mode: 'name' | 'number';
  /** In attendance order, followed by late arrivals. Players who left stay in the list. */
  players: PlayerRef[];
  /** The court count for rounds that are yet to be planned. Earlier rounds can differ. */
  courtCount: number;
  /** 0 turns the alert off. */
  timerMinutes: number;
  start1234: boolean;
  mixGroups: boolean;
  fixedPairs: PlayerPair[];
  separatedPairs: PlayerPair[];
  mixedDoubles: boolean;
  balanceLevels: boolean;
  keepScores: boolean;
};

/** What Setup collects. */
export type ScheduleDraft = ScheduleSettings & { roundCount: number };

export type Schedule = ScheduleSettings & {
  /** A sequence number. The schedule with the highest id is the current one. */
  id: number;
  seed: number;
  createdAt: number;
  rounds: Round[];
};

export type PairLists = Pick<ScheduleSettings, 'fixedPairs' | 'separatedPairs'>;
