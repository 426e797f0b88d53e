import type { History } from '@/lib/scheduling/history';
import { countRounds } from '@/lib/scheduling/roundSet';
import { PENALTIES } from '@/lib/scheduling/search/costs';
import type { Lineup, MatchTerm } from '@/lib/scheduling/search/lineup';
import type { Gender } from '@/lib/scheduling/types';

/** Mixed doubles halves the choice of partners. This keeps a new partner ahead of new opponents. */
const EXTRA_PARTNER_COST = 15;

/** Returns the term that penalizes each team that is not mixed, by half when a gender is not set. */
export function createMixedDoublesTerm(
  genders: readonly (Gender | null)[],
  { partnerRounds }: History,
): MatchTerm {
  function measureTeam({ roundIndex, fixedPartners }: Lineup, a: number, b: number): number {
    if (fixedPartners[a] === b) return 0;
    const cost = EXTRA_PARTNER_COST * countRounds(partnerRounds[a][b] & ~(1 << roundIndex));
    if (genders[a] === null || genders[b] === null) return cost + PENALTIES.sameGenderTeam / 2;
    return genders[a] === genders[b] ? cost + PENALTIES.sameGenderTeam : cost;
  }
  return (lineup, a, b, c, d) => measureTeam(lineup, a, b) + measureTeam(lineup, c, d);
}
