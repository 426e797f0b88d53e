import { PENALTIES } from '@/lib/scheduling/search/costs';
import type { MatchTerm } from '@/lib/scheduling/search/lineup';
import type { Gender } from '@/lib/scheduling/types';

/** Returns the term that penalizes each team that is not mixed, by half when a gender is not set. */
export function createMixedDoublesTerm(genders: readonly (Gender | null)[]): MatchTerm {
  const teamCosts = genders.map((genderA) =>
    genders.map((genderB) => {
      if (genderA === null || genderB === null) return PENALTIES.sameGenderTeam / 2;
      return genderA === genderB ? PENALTIES.sameGenderTeam : 0;
    }),
  );
  return (_lineup, a, b, c, d) => teamCosts[a][b] + teamCosts[c][d];
}
