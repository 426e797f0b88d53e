import type { MatchTerm } from '@/lib/scheduling/search/lineup';
import { MAX_LEVEL, MIN_LEVEL } from '@/lib/scheduling/sizes';

const DEFAULT_LEVEL = (MIN_LEVEL + MAX_LEVEL) / 2;
/** A gap of 1 costs less than a repeated opponent, and a gap of 3 more than a repeated partner. */
const SQUARED_GAP_COST = 1.5;

/** Returns the term that grows with the square of the gap between the total levels of the two teams. */
export function createLevelTerm(optionalLevels: readonly (number | null)[]): MatchTerm {
  const levels = optionalLevels.map((level) => level ?? DEFAULT_LEVEL);
  return (_lineup, a, b, c, d) => {
    const gap = levels[a] + levels[b] - levels[c] - levels[d];
    return SQUARED_GAP_COST * gap * gap;
  };
}
