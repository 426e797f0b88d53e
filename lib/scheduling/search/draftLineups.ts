import { admitArrivals, listArrivals } from './arrivals';
import { chooseResters, type RestCandidate } from './chooseResters';
import { readLineup, type Lineup } from './lineup';
import { listIndexes } from '@/lib/scheduling/arrays';
import { findOpeningPlayers } from '@/lib/scheduling/findOpeningPlayers';
import { toggleRound, type History } from '@/lib/scheduling/history';
import { shuffleItems, type Random } from '@/lib/scheduling/random';
import { listAvailablePlayers } from '@/lib/scheduling/rounds';
import { countRounds, getAdjacentRounds, getRoundsAfter } from '@/lib/scheduling/roundSet';
import { isSplitSize, PLAYERS_PER_COURT } from '@/lib/scheduling/sizes';
import type { OpenRound, ScheduleRequest } from '@/lib/scheduling/types';

/**
 * Yields a lineup with fair rests and random teams for each open round, and records it in history.
 * Each is drafted only on demand, so it follows from what the search has made of the earlier ones.
 */
export function* draftLineups(
  request: ScheduleRequest,
  history: History,
  random: Random,
): Generator<Lineup, void> {
  const { playerCount, fixedPairs = [] } = request;
  const { restRounds } = history;
  let restOffsets = new Array<number>(playerCount).fill(0);

  function draftLineup(round: OpenRound, roundIndex: number): Lineup {
    const { courtCount, activePlayers, sittingOutPlayers } = round;
    const firstRestSlot = courtCount * PLAYERS_PER_COURT;
    const openingPlayers = roundIndex === 0 ? findOpeningPlayers(request) : [];
    const arrivals = listArrivals(request, roundIndex);
    const sittingOutPairs = fixedPairs.filter((pair) =>
      pair.some((player) => sittingOutPlayers.includes(player)),
    );

    function getPreference(player: number): RestCandidate['preference'] {
      if (arrivals.includes(player)) return 'play';
      return sittingOutPairs.some((pair) => pair.includes(player)) ? 'rest' : 'none';
    }

    const candidates = shuffleItems(random, listAvailablePlayers(round).slice(openingPlayers.length)).map(
      (player) => ({
        player,
        restCount: restOffsets[player] + countRounds(restRounds[player]),
        restsInAdjacentRound: (restRounds[player] & getAdjacentRounds(roundIndex)) !== 0,
        preference: getPreference(player),
      }),
    );
    const restingCount = openingPlayers.length + candidates.length - firstRestSlot;
    const { playing, resting, pairs } = chooseResters(candidates, restingCount, fixedPairs);

    const fixedPartners: Lineup['fixedPartners'] = listIndexes(playerCount).map(() => undefined);
    const openingPairs = fixedPairs.filter((pair) => pair.every((player) => openingPlayers.includes(player)));
    for (const [a, b] of [...openingPairs, ...pairs]) [fixedPartners[a], fixedPartners[b]] = [b, a];
    const isRestMovable = new Array<boolean>(playerCount).fill(false);
    for (const { player, preference } of candidates) isRestMovable[player] = preference === 'none';

    return {
      roundIndex,
      players: [...openingPlayers, ...playing, ...resting, ...sittingOutPlayers],
      firstRestSlot,
      firstMovableSlot: openingPlayers.length,
      fixedPartners,
      isRestMovable,
      // A later round in history is one that has already started, so its rests count too.
      restOffsets: restOffsets.map(
        (offset, player) => offset + countRounds(restRounds[player] & getRoundsAfter(roundIndex)),
      ),
      mixesGroups: request.mixGroups && isSplitSize(activePlayers.length, courtCount),
    };
  }

  for (const [roundIndex, round] of request.rounds.entries()) {
    restOffsets = admitArrivals(restOffsets, request, history, roundIndex);
    if (round.kind === 'fixed') continue;
    const lineup = draftLineup(round, roundIndex);
    toggleRound(history, roundIndex, readLineup(lineup));
    yield lineup;
  }
}
