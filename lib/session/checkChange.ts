import {
  findNearestCourtCount,
  listValidCourtCounts,
  MAX_PLAYER_COUNT,
  MAX_ROUND_COUNT,
  MAX_TOTAL_PLAYER_COUNT,
} from '@/lib/scheduling/sizes';
import { countPlayableCourts } from './planRounds';
import { listActivePlayers } from './players';
import { findFirstUnstartedRound, listPendingSitOuts } from './progress';
import type { SessionChange } from './SessionChange';
import type { PlayerKey, Schedule } from './types';

export type Refusal =
  | 'tooFewPlayers'
  | 'tooFewWithSitOuts'
  | 'tooManyPlayers'
  | 'tooManyArrivals'
  | 'alreadyPresent'
  | 'courtsDoNotFit'
  | 'noUnstartedRound'
  | 'tooManyRounds'
  | 'lastRound';

/** The change needs courtCount courts from now on, or in the round of a sit-out alone. */
export type CourtChange = {
  kind: 'changesCourts' | 'changesCourtsOnce';
  courtCount: number;
  playerCount: number;
};

export type ChangeCheck = { kind: 'allowed' } | { kind: 'refused'; reason: Refusal } | CourtChange;

const ALLOWED: ChangeCheck = { kind: 'allowed' };

function refuseChange(reason: Refusal): ChangeCheck {
  return { kind: 'refused', reason };
}

function checkPlayerCount(schedule: Schedule, playerCount: number): ChangeCheck {
  const courtCount = findNearestCourtCount(playerCount, schedule.courtCount);
  if (courtCount === undefined)
    return refuseChange(playerCount > MAX_PLAYER_COUNT ? 'tooManyPlayers' : 'tooFewPlayers');
  return courtCount === schedule.courtCount ? ALLOWED : { kind: 'changesCourts', courtCount, playerCount };
}

function checkArrival(schedule: Schedule, key: PlayerKey): ChangeCheck {
  const knownPlayer = schedule.players.find((player) => player.key === key);
  if (knownPlayer && !knownPlayer.hasLeft) return refuseChange('alreadyPresent');
  if (!knownPlayer && schedule.players.length >= MAX_TOTAL_PLAYER_COUNT)
    return refuseChange('tooManyArrivals');
  return checkPlayerCount(schedule, listActivePlayers(schedule).length + 1);
}

/** Checks that the next round keeps its courts with one available player fewer. */
function checkNextRound(schedule: Schedule, refusal: Refusal): ChangeCheck {
  const sitOutCount = listPendingSitOuts(schedule).length;
  const courtCount = countPlayableCourts(schedule, sitOutCount + 1);
  if (courtCount === 0) return refuseChange(refusal);
  if (courtCount === countPlayableCourts(schedule, sitOutCount)) return ALLOWED;
  return {
    kind: 'changesCourtsOnce',
    courtCount,
    playerCount: listActivePlayers(schedule).length - sitOutCount - 1,
  };
}

function checkDeparture(schedule: Schedule, key: PlayerKey): ChangeCheck {
  const countCheck = checkPlayerCount(schedule, listActivePlayers(schedule).length - 1);
  if (countCheck.kind === 'refused' || listPendingSitOuts(schedule).includes(key)) return countCheck;
  const nextRoundCheck = checkNextRound(schedule, 'tooFewWithSitOuts');
  return countCheck.kind === 'allowed' || nextRoundCheck.kind === 'refused' ? nextRoundCheck : countCheck;
}

function checkSitOut(schedule: Schedule): ChangeCheck {
  if (findFirstUnstartedRound(schedule) === undefined) return refuseChange('noUnstartedRound');
  return checkNextRound(schedule, 'tooFewPlayers');
}

/** Says whether applyChange accepts change, and what the organizer has to confirm first. */
export function checkChange(schedule: Schedule, change: SessionChange): ChangeCheck {
  switch (change.kind) {
    case 'addPlayer':
      return checkArrival(schedule, change.player.key);
    case 'removePlayer':
      return checkDeparture(schedule, change.key);
    case 'sitOut':
      return checkSitOut(schedule);
    case 'cancelSitOut':
      return ALLOWED;
    case 'setCourtCount':
      return listValidCourtCounts(listActivePlayers(schedule).length).includes(change.courtCount)
        ? ALLOWED
        : refuseChange('courtsDoNotFit');
    case 'addRound':
      return schedule.rounds.length < MAX_ROUND_COUNT ? ALLOWED : refuseChange('tooManyRounds');
    case 'removeRound':
      if (findFirstUnstartedRound(schedule) === undefined) return refuseChange('noUnstartedRound');
      return schedule.rounds.length > 1 ? ALLOWED : refuseChange('lastRound');
  }
}
