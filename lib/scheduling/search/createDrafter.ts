import { findOpeningPlayers } from '@/lib/scheduling/findOpeningPlayers';
import type { History } from '@/lib/scheduling/history';
import { interleaveGenders } from '@/lib/scheduling/options/interleaveGenders';
import { shuffleItems, type Random } from '@/lib/scheduling/random';
import { listAvailablePlayers } from '@/lib/scheduling/rounds';
import { countRounds, getAdjacentRounds, getRoundsAfter } from '@/lib/scheduling/roundSet';
import { isSplitSize, PLAYERS_PER_COURT } from '@/lib/scheduling/sizes';
import type { OpenRound, ScheduleRequest } from '@/lib/scheduling/types';
import { computeRestOffsets, listArrivals } from './arrivals';
import { chooseResters, type RestCandidate } from './chooseResters';
import type { Lineup } from './lineup';

/** Returns a lineup with fair rests and random teams. History must hold every round before roundIndex. */
export type Drafter = (round: OpenRound, roundIndex: number) => Lineup;

export function createDrafter(request: ScheduleRequest, history: History, random: Random): Drafter {
  const { fixedPairs = [], genders } = request;
  const { restRounds } = history;
  const arrivals = listArrivals(request.rounds);

  function getPreference(player: number, round: OpenRound, roundIndex: number): RestCandidate['preference'] {
    const arrival = arrivals.find((candidate) => candidate.roundIndex === roundIndex);
    if (arrival?.newPlayers.includes(player)) return 'play';
    const fixedPair = fixedPairs.find((pair) => pair.includes(player));
    return fixedPair?.some((member) => round.sittingOutPlayers.includes(member)) ? 'rest' : 'none';
  }

  return (round, roundIndex) => {
    const firstRestSlot = round.courtCount * PLAYERS_PER_COURT;
    const openingPlayers = roundIndex === 0 ? findOpeningPlayers(request) : [];
    const availablePlayers = listAvailablePlayers(round);
    const arrivalOffsets = computeRestOffsets(
      arrivals.filter((arrival) => arrival.roundIndex <= roundIndex),
      history,
    );

    const shuffled = shuffleItems(random, availablePlayers.slice(openingPlayers.length));
    const candidates = (genders ? interleaveGenders(shuffled, genders) : shuffled).map((player) => ({
      player,
      restCount: arrivalOffsets[player] + countRounds(restRounds[player]),
      restsInAdjacentRound: (restRounds[player] & getAdjacentRounds(roundIndex)) !== 0,
      preference: getPreference(player, round, roundIndex),
    }));
    const { playing, resting, pairs } = chooseResters(
      candidates,
      availablePlayers.length - firstRestSlot,
      fixedPairs,
      random,
    );

    const fixedPartners: Lineup['fixedPartners'] = restRounds.map(() => undefined);
    for (const [a, b] of pairs) [fixedPartners[a], fixedPartners[b]] = [b, a];
    const isRestMovable = restRounds.map(() => false);
    for (const { player, preference } of candidates) isRestMovable[player] = preference === 'none';

    return {
      roundIndex,
      players: [...openingPlayers, ...playing, ...resting, ...round.sittingOutPlayers],
      firstRestSlot,
      firstMovableSlot: openingPlayers.length,
      fixedPartners,
      isRestMovable,
      // A later round in history has already started, so its rests count too.
      restOffsets: restRounds.map(
        (rests, player) => arrivalOffsets[player] + countRounds(rests & getRoundsAfter(roundIndex)),
      ),
      mixesGroups: request.mixGroups && isSplitSize(round.activePlayers.length, round.courtCount),
    };
  };
}
