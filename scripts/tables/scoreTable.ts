import { listIndexes } from '@/lib/scheduling/arrays';
import { findPerfectRoundCount } from '@/lib/scheduling/findPerfectRoundCount';
import { FINAL_COST_WEIGHT } from '@/lib/scheduling/search/costs';
import type { TableSize } from '@/lib/scheduling/tableFormat';
import type { PlannedRound } from '@/lib/scheduling/types';
import { listConsecutiveResters } from './findBrokenRules';
import { countUnmetPairs, measureRestUnevenness, type Quality } from './measureQuality';

/** Small enough to decide only between tables of about equal cost. */
const REST_UNEVENNESS_WEIGHT = 0.02;
const MIXING_WEIGHTS = { unmetPair: 15, consecutiveRest: 8, brokenLimit: 1000 };

/** Returns the objective of the search, less a constant. scoreTable is never lower. */
export function scoreQuality({ finalExcess, prefixExcess }: Quality): number {
  return prefixExcess + FINAL_COST_WEIGHT * finalExcess;
}

/** Returns the score by which candidates for one table are compared. The lowest wins. */
export function scoreTable(rounds: readonly PlannedRound[], quality: Quality, size: TableSize): number {
  const { playerCount, courtCount, mixGroups } = size;
  if (findPerfectRoundCount(playerCount, courtCount) === rounds.length && quality.finalExcess > 0)
    return Infinity;
  const score = scoreQuality(quality) + REST_UNEVENNESS_WEIGHT * measureRestUnevenness(rounds);
  return mixGroups ? score + scoreMixing(rounds, size) : score;
}

/** The limits are one consecutive rest per court and two rounds, and shares that differ by at most 1. */
function scoreMixing(rounds: readonly PlannedRound[], { playerCount, courtCount }: TableSize): number {
  const resters = listConsecutiveResters(rounds).flat();
  const shares = listIndexes(playerCount).map(
    (player) => resters.filter((rester) => rester === player).length,
  );
  const excessRestCount = Math.max(0, resters.length - courtCount * Math.floor(rounds.length / 2));
  const excessShare = Math.max(0, Math.max(...shares) - Math.min(...shares) - 1);
  return (
    MIXING_WEIGHTS.unmetPair * countUnmetPairs(rounds, playerCount) +
    MIXING_WEIGHTS.consecutiveRest * resters.length +
    MIXING_WEIGHTS.brokenLimit * (excessRestCount + excessShare)
  );
}
