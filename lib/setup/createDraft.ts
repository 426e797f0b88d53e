import { listAttendees } from '@/lib/roster/members';
import type { Roster } from '@/lib/roster/types';
import { findNearestCourtCount, isSplitSize } from '@/lib/scheduling/sizes';
import { createMemberPlayer, createNumberedPlayer, selectPairs } from '@/lib/session/players';
import type { PlayerRef, ScheduleDraft } from '@/lib/session/types';
import type { SetupValues } from './types';

function listPlayers({ mode, playerCount, numberedTraits }: SetupValues, roster: Roster): PlayerRef[] {
  if (mode === 'name') return listAttendees(roster).map(createMemberPlayer);
  return Array.from({ length: playerCount }, (_, index) => {
    const player = createNumberedPlayer(index + 1);
    return { ...player, ...numberedTraits[player.key] };
  });
}

/** Applies the remembered values to today's players. Returns undefined when no court count fits them. */
export function createDraft(values: SetupValues, roster: Roster): ScheduleDraft | undefined {
  const { playerCount, numberedTraits, ...settings } = values;
  const players = listPlayers(values, roster);
  const courtCount = findNearestCourtCount(players.length, values.courtCount);
  if (courtCount === undefined) return undefined;
  return {
    ...settings,
    players,
    courtCount,
    mixGroups: values.mixGroups && isSplitSize(players.length, courtCount),
    ...selectPairs(values, players),
  };
}
