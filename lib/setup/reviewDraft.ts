import type { Translator } from '@/lib/i18n/translators';
import {
  findOptionConflicts,
  type ConflictQuery,
  type OptionConflict,
} from '@/lib/scheduling/findOptionConflicts';
import { findOptionWarnings, type WarningQuery } from '@/lib/scheduling/findOptionWarnings';
import { getPairingOptions } from '@/lib/session/playerIndexes';
import type { PlayerPair, ScheduleDraft } from '@/lib/session/types';
import { getPlayerName } from './getPlayerName';
import { isSamePair } from './pairs';
import type { PairListName } from './types';

export type DraftReview = {
  /** Messages for the contradictions, each of which blocks generating. */
  conflicts: string[];
  /** Messages for what the options cannot achieve. Empty while there are conflicts. */
  warnings: string[];
  hasUnevenGames: boolean;
};

function describeConflict(conflict: OptionConflict, draft: ScheduleDraft, translator: Translator): string {
  const { t } = translator;
  const players = conflict.players.map((index) => draft.players[index]);
  const [first, second] = players.map(({ label }) => getPlayerName(label, draft.mode, translator));
  if (conflict.kind !== 'playerInTwoFixedPairs') return t(`pairing.${conflict.kind}`, { first, second });

  const pairedKeys = draft.fixedPairs.filter((pair) => pair.includes(players[0].key)).flat();
  const partners = draft.players
    .filter((player) => player !== players[0] && pairedKeys.includes(player.key))
    .map(({ label }) => getPlayerName(label, draft.mode, translator));
  return t('pairing.playerInTwoFixedPairs', { first, partners: partners.join(t('common.listSeparator')) });
}

/** Returns a message for each option that is on without the traits that it needs. */
function describeMissingTraits(draft: ScheduleDraft, { t }: Translator): string[] {
  const genders = new Set(draft.players.flatMap((player) => player.gender ?? []));
  const hasLevels = draft.players.some((player) => player.level !== undefined);
  return [
    ...(draft.mixedDoubles && genders.size < 2 ? [t('pairing.gendersMissing')] : []),
    ...(draft.balanceLevels && !hasLevels ? [t('pairing.levelsMissing')] : []),
  ];
}

function createOptionQuery(draft: ScheduleDraft): ConflictQuery & WarningQuery {
  const { players, courtCount, roundCount, start1234 } = draft;
  return { playerCount: players.length, courtCount, roundCount, start1234, ...getPairingOptions(draft) };
}

export function reviewDraft(draft: ScheduleDraft, translator: Translator): DraftReview {
  const query = createOptionQuery(draft);
  const conflicts = findOptionConflicts(query).map((conflict) =>
    describeConflict(conflict, draft, translator),
  );
  if (conflicts.length > 0) return { conflicts, warnings: [], hasUnevenGames: false };

  const warningKinds = findOptionWarnings(query).map((warning) => warning.kind);
  return {
    conflicts,
    warnings: [
      ...warningKinds.map((kind) => translator.t(`pairing.${kind}`)),
      ...describeMissingTraits(draft, translator),
    ],
    hasUnevenGames: warningKinds.includes('unevenGames'),
  };
}

/**
 * Returns the reason why pair cannot join the list, or undefined when it can. Conflicts that another setting
 * or another day's attendance can resolve are left to reviewDraft.
 */
export function describePairProblem(
  { draft, listName, pair }: { draft: ScheduleDraft; listName: PairListName; pair: PlayerPair },
  translator: Translator,
): string | undefined {
  if (draft[listName].some((other) => isSamePair(other, pair))) return translator.t('pairing.alreadyListed');
  const newDraft = { ...draft, [listName]: [...draft[listName], pair] };
  const conflict = findOptionConflicts(createOptionQuery(newDraft)).find(
    ({ kind, players }) =>
      (kind === 'fixedAndSeparated' || (kind === 'playerInTwoFixedPairs' && listName === 'fixedPairs')) &&
      players.every((index) => pair.includes(draft.players[index].key)),
  );
  return conflict && describeConflict(conflict, newDraft, translator);
}
