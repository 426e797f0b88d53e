import { findPerfectRoundCount } from '@/lib/scheduling/findPerfectRoundCount';
import { PLAYERS_PER_COURT } from '@/lib/scheduling/sizes';
import type { ScheduleDraft } from '@/lib/session/types';

export type CountRange = { min: number; max: number };

export type DraftSummary = {
  /** Per player, when games are spread evenly. */
  games: CountRange;
  rests: CountRange;
  matchCount: number;
  /** 0 when the timer is off. */
  totalMinutes: number;
  /** The round count of a perfect round robin, when the size has one and no option overrides it. */
  perfectRoundCount?: number;
};

export function summarizeDraft(draft: ScheduleDraft): DraftSummary {
  const { players, courtCount, roundCount, timerMinutes } = draft;
  const matchCount = courtCount * roundCount;
  const meanGameCount = (PLAYERS_PER_COURT * matchCount) / players.length;
  const games = { min: Math.floor(meanGameCount), max: Math.ceil(meanGameCount) };
  const hasPairingOption =
    draft.fixedPairs.length > 0 ||
    draft.separatedPairs.length > 0 ||
    draft.mixedDoubles ||
    draft.balanceLevels;
  return {
    games,
    rests: { min: roundCount - games.max, max: roundCount - games.min },
    matchCount,
    totalMinutes: roundCount * timerMinutes,
    perfectRoundCount: hasPairingOption ? undefined : findPerfectRoundCount(players.length, courtCount),
  };
}
