import type { ReactElement } from 'react';
import { getPositionNumbers } from '@/components/match/describeMatch';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { CourtChange } from '@/lib/session/checkChange';
import type { MatchPosition } from '@/lib/session/types';

export type Consequences = { courtChange: CourtChange | undefined; cancelledMatches: MatchPosition[] };

type ConsequenceSheetProps = Consequences & { onConfirm: () => void; onCancel: () => void };

/** Asks before a change that needs another court count or cancels a match. */
export function ConsequenceSheet({
  courtChange,
  cancelledMatches,
  ...handlers
}: ConsequenceSheetProps): ReactElement {
  const { t } = useTranslation();
  const notices = cancelledMatches
    .map((position) => t('players.matchCancelled', getPositionNumbers(position)))
    .map((message) => <Notice key={message} message={message} />);

  if (!courtChange) {
    return (
      <ConfirmSheet
        title={t('players.cancelsMatchTitle')}
        message={t('players.cancelsMatch')}
        confirmLabel={t('players.cancelsMatchConfirm')}
        {...handlers}
      >
        {notices}
      </ConfirmSheet>
    );
  }
  const courts = t('common.courtCount', { count: courtChange.courtCount });
  const players = t('common.playerCount', { count: courtChange.playerCount });
  return (
    <ConfirmSheet
      title={t('players.changesCourtsTitle')}
      message={t(`players.${courtChange.kind}`, { courts, players })}
      confirmLabel={t('players.useCourts', { courts })}
      {...handlers}
    >
      {notices}
    </ConfirmSheet>
  );
}
