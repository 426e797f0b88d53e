import { createHistory, toggleRound } from '@/lib/scheduling/history';
import type { Random } from '@/lib/scheduling/random';
import { convertLineupToRound } from '@/lib/scheduling/rounds';
import type { PlannedRound, ScheduleRequest } from '@/lib/scheduling/types';
import { createCostModel } from './costModel';
import { createDrafter } from './createDrafter';
import { toggleLineup } from './lineup';
import { searchBlock, type IndexedRound } from './searchBlock';
import { getPhoneSettings } from './settings';

/** Fills the open rounds of request, block by block. After each sweep, yields the share that is filled. */
export function* searchSchedule(
  request: ScheduleRequest,
  random: Random,
  settings = getPhoneSettings(request),
): Generator<number, PlannedRound[]> {
  const history = createHistory(request.playerCount);
  const plannedRounds: PlannedRound[] = [];
  const openRounds: IndexedRound[] = [];
  request.rounds.forEach((round, roundIndex) => {
    if (round.kind === 'open') {
      openRounds.push({ round, roundIndex });
    } else {
      plannedRounds[roundIndex] = round;
      toggleRound(history, roundIndex, round);
    }
  });
  const model = createCostModel(request, history);
  const context = { model, draftLineup: createDrafter(request, history, random), settings, random };

  let filledCount = 0;
  let allowsExtraRuns = true;
  while (filledCount < openRounds.length) {
    const blockSize = getNextBlockSize(openRounds.length - filledCount, settings.blockSize);
    const rounds = openRounds.slice(filledCount, filledCount + blockSize + settings.lookaheadSize);
    const sweeps = searchBlock(rounds, context, allowsExtraRuns);
    let sweep = sweeps.next();
    for (; !sweep.done; sweep = sweeps.next()) yield filledCount / openRounds.length;

    sweep.value.block.slice(0, blockSize).forEach((lineup, index) => {
      toggleLineup(history, lineup);
      plannedRounds[lineup.roundIndex] = convertLineupToRound(lineup.players, rounds[index].round.courtCount);
    });
    filledCount += blockSize;
    // A rule that this block had to break is most likely unattainable in the next one too.
    allowsExtraRuns = !sweep.value.breaksRule;
  }
  return plannedRounds;
}

/** Returns the size that splits remainingCount rounds into blocks as equal as possible, the larger ones last. */
function getNextBlockSize(remainingCount: number, maxBlockSize: number): number {
  return Math.floor(remainingCount / Math.ceil(remainingCount / maxBlockSize));
}
