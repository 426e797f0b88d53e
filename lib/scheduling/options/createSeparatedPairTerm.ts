import { listIndexes } from '@/lib/scheduling/arrays';
import { PENALTIES } from '@/lib/scheduling/search/costs';
import type { MatchTerm } from '@/lib/scheduling/search/lineup';
import type { Team } from '@/lib/scheduling/types';

/** Returns the term that penalizes each team of two players who are to be kept apart. */
export function createSeparatedPairTerm(separatedPairs: readonly Team[], playerCount: number): MatchTerm {
  const teamCosts = listIndexes(playerCount).map(() => new Array<number>(playerCount).fill(0));
  for (const [a, b] of separatedPairs) teamCosts[a][b] = teamCosts[b][a] = PENALTIES.separatedPair;
  return (_lineup, a, b, c, d) => teamCosts[a][b] + teamCosts[c][d];
}
