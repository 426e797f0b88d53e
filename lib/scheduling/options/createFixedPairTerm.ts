import { PENALTIES } from '@/lib/scheduling/search/costs';
import type { Lineup, MatchTerm } from '@/lib/scheduling/search/lineup';

/** Returns the term that penalizes each team in which a player lacks their fixed partner. */
export function createFixedPairTerm(): MatchTerm {
  const measureTeam = ({ fixedPartners }: Lineup, a: number, b: number): number =>
    (fixedPartners[a] ?? b) === b && (fixedPartners[b] ?? a) === a ? 0 : PENALTIES.brokenFixedPair;
  return (lineup, a, b, c, d) => measureTeam(lineup, a, b) + measureTeam(lineup, c, d);
}
