import { PENALTIES } from '@/lib/scheduling/search/costs';
import type { Lineup, MatchTerm } from '@/lib/scheduling/search/lineup';
import { PLAYERS_PER_COURT } from '@/lib/scheduling/sizes';

/** Two fixed pairs have only one match. This cost saves it for a round with more pairs than courts. */
const SCARCE_MATCH_COST = 50;

/** Returns the term that penalizes each team in which a player lacks their fixed partner. */
export function createFixedPairTerm(pairCount: number): MatchTerm {
  const measureTeam = ({ fixedPartners }: Lineup, a: number, b: number): number =>
    (fixedPartners[a] ?? b) === b && (fixedPartners[b] ?? a) === a ? 0 : PENALTIES.brokenFixedPair;

  return (lineup, a, b, c, d) => {
    const { fixedPartners, firstRestSlot } = lineup;
    const isScarce =
      fixedPartners[a] === b && fixedPartners[c] === d && pairCount > firstRestSlot / PLAYERS_PER_COURT;
    return measureTeam(lineup, a, b) + measureTeam(lineup, c, d) + (isScarce ? SCARCE_MATCH_COST : 0);
  };
}
