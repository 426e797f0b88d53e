import { checkChange } from './checkChange';
import { fillVacatedSlots } from './fillVacatedSlots';
import { clearUnstartedRounds, createEmptyRound, planRounds, type PlanningContext } from './planRounds';
import { findFirstUnstartedRound, isRoundStarted } from './progress';
import type { SessionChange } from './SessionChange';
import type { PlayerKey, PlayerRef, Schedule } from './types';

function setHasLeft(schedule: Schedule, key: PlayerKey, hasLeft: boolean): Schedule {
  return {
    ...schedule,
    players: schedule.players.map((player) => (player.key === key ? { ...player, hasLeft } : player)),
  };
}

function addPlayer(schedule: Schedule, player: PlayerRef): Schedule {
  const isReturning = schedule.players.some(({ key }) => key === player.key);
  return isReturning
    ? setHasLeft(schedule, player.key, false)
    : { ...schedule, players: [...schedule.players, player] };
}

/** Makes key sit out the round at sitOutRoundIndex and no other unstarted round. */
function setSitOut(schedule: Schedule, key: PlayerKey, sitOutRoundIndex: number | undefined): Schedule {
  const rounds = schedule.rounds.map((round, roundIndex) => {
    if (isRoundStarted(round)) return round;
    const otherKeys = round.sittingOut.filter((item) => item !== key);
    return { ...round, sittingOut: roundIndex === sitOutRoundIndex ? [...otherKeys, key] : otherKeys };
  });
  return { ...schedule, rounds };
}

function removeLastUnstartedRound(schedule: Schedule): Schedule {
  const removedIndex = schedule.rounds.map(isRoundStarted).lastIndexOf(false);
  return { ...schedule, rounds: schedule.rounds.filter((_, roundIndex) => roundIndex !== removedIndex) };
}

/** Returns schedule with change made and the rounds that need planning emptied. */
function editSchedule(schedule: Schedule, change: SessionChange): Schedule {
  switch (change.kind) {
    case 'addPlayer':
      return clearUnstartedRounds(addPlayer(schedule, change.player));
    case 'removePlayer':
      return clearUnstartedRounds(fillVacatedSlots(setHasLeft(schedule, change.key, true), change.key));
    case 'sitOut':
      return clearUnstartedRounds(setSitOut(schedule, change.key, findFirstUnstartedRound(schedule)));
    case 'cancelSitOut':
      return clearUnstartedRounds(setSitOut(schedule, change.key, undefined));
    case 'setCourtCount':
      return clearUnstartedRounds({ ...schedule, courtCount: change.courtCount });
    case 'addRound':
      return { ...schedule, rounds: [...schedule.rounds, createEmptyRound()] };
    case 'removeRound':
      return removeLastUnstartedRound(schedule);
  }
}

/** Makes change, with the court count that checkChange offers, and replans. Rejects a refused change. */
export async function applyChange(
  schedule: Schedule,
  change: SessionChange,
  context: PlanningContext,
): Promise<Schedule> {
  const check = checkChange(schedule, change);
  if (check.kind === 'refused') throw new RangeError(`change ${change.kind} is refused: ${check.reason}`);
  const courtCount = check.kind === 'changesCourts' ? check.courtCount : schedule.courtCount;
  return planRounds(editSchedule({ ...schedule, courtCount }, change), context);
}
