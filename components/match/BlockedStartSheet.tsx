import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { findBlockingMatches } from '@/lib/session/matchTransitions';
import { getPlayerLabels } from '@/lib/session/players';
import type { MatchPosition, Schedule } from '@/lib/session/types';
import { formatTeam } from './describeMatch';
import { MatchTimer } from './MatchTimer';

type BlockedStartSheetProps = {
  schedule: Schedule;
  positions: readonly MatchPosition[];
  onConfirm: () => void;
  onCancel: () => void;
};

/** Offers to end the running matches that keep the matches at positions from starting. */
export function BlockedStartSheet({
  schedule,
  positions,
  onConfirm,
  onCancel,
}: BlockedStartSheetProps): ReactElement {
  const { t } = useTranslation();
  const labels = getPlayerLabels(schedule.players);
  const blockingMatches = findBlockingMatches(schedule, positions);
  return (
    <ConfirmSheet
      title={t('schedule.blockedTitle')}
      message={t('schedule.blockedMessage', { count: blockingMatches.length })}
      confirmLabel={t('schedule.blockedConfirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <RowGroup>
        {blockingMatches.map((match) => (
          <Row
            key={match.courtIndex}
            title={t('common.court', { number: match.courtIndex + 1 })}
            description={`${formatTeam(match.teamA, labels)} ${t('common.versus')} ${formatTeam(match.teamB, labels)}`}
          >
            <MatchTimer match={match} timerMinutes={schedule.timerMinutes} fontSize={24} />
          </Row>
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
