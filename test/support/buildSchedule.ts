import type { Match, PlayerRef, Round, Schedule } from '@/lib/session/types';
import { DEFAULT_SCHEDULE_OPTIONS } from '@/lib/setup/defaultSetupValues';

const MATCH_PATTERN = /^(\w)(\w)-(\w)(\w)(?: (running|done|(\d+):(\d+)))?$/;
const MATCH_DURATION_MS = 600_000;

function parseMatch(text: string, courtIndex: number, startedAt: number): Match {
  const groups = MATCH_PATTERN.exec(text);
  if (!groups) throw new SyntaxError(`match "${text}" does not match ${MATCH_PATTERN}`);
  const [, a, b, c, d, state, pointsA, pointsB] = groups;
  const match: Match = { courtIndex, teamA: [a, b], teamB: [c, d], state: 'pending' };
  if (!state) return match;
  if (state === 'running') return { ...match, state, startedAt };
  const score = pointsA ? { teamA: Number(pointsA), teamB: Number(pointsB) } : undefined;
  return { ...match, state: 'done', startedAt, endedAt: startedAt + MATCH_DURATION_MS, score };
}

function parseRound(text: string, roundIndex: number): Round {
  const [matchesText, restingText = ''] = text.split(' | ');
  const startedAt = roundIndex * 2 * MATCH_DURATION_MS;
  return {
    matches: matchesText
      .split(', ')
      .map((matchText, courtIndex) => parseMatch(matchText, courtIndex, startedAt)),
    resting: [...restingText],
    sittingOut: [],
  };
}

/**
 * Returns a schedule of 3 January 2027 with exactly these rounds. A round reads "AB-CD 6:3, EF-GH running | IJ":
 * one letter per player, an optional score or state after each match, and the resters after the bar.
 * A finished match lasts 10 minutes, and a round starts every 20.
 */
export function buildSchedule(
  roundTexts: string[],
  settings: Partial<Schedule> = {},
  playerDetails: Record<string, Partial<PlayerRef>> = {},
): Schedule {
  const keys = new Set([...(roundTexts.join('').match(/[A-Z]/g) ?? []), ...Object.keys(playerDetails)]);
  const rounds = roundTexts.map(parseRound);
  return {
    id: 1,
    seed: 1,
    createdAt: new Date(2027, 0, 3, 10).getTime(),
    mode: 'name',
    players: [...keys].sort().map((key) => ({ key, label: key, ...playerDetails[key] })),
    courtCount: rounds[rounds.length - 1].matches.length,
    ...DEFAULT_SCHEDULE_OPTIONS,
    rounds,
    ...settings,
  };
}
