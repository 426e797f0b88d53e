import type { History } from '@/lib/scheduling/history';
import type { MatchTerm } from '@/lib/scheduling/search/lineup';
import type { ScheduleRequest } from '@/lib/scheduling/types';
import { createFixedPairTerm } from './createFixedPairTerm';
import { createLevelTerm } from './createLevelTerm';
import { createMixedDoublesTerm } from './createMixedDoublesTerm';
import { createMixingTerm } from './createMixingTerm';
import { createSeparatedPairTerm } from './createSeparatedPairTerm';

/** Returns one term for each option that request uses. */
export function createOptionTerms(request: ScheduleRequest, history: History): MatchTerm[] {
  const { playerCount, fixedPairs, separatedPairs, genders, levels, mixGroups } = request;
  const terms: MatchTerm[] = [];
  if (fixedPairs?.length) terms.push(createFixedPairTerm(fixedPairs.length));
  if (separatedPairs?.length) terms.push(createSeparatedPairTerm(separatedPairs, playerCount));
  if (genders?.some((gender) => gender !== null)) terms.push(createMixedDoublesTerm(genders, history));
  if (levels?.some((level) => level !== null)) terms.push(createLevelTerm(levels));
  if (mixGroups) terms.push(createMixingTerm(history));
  return terms;
}
