import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import type { Relaxation } from '@/lib/scheduling/types';
import { getMatchRelaxations } from '@/lib/session/getRelaxations';
import type { MatchPosition, Schedule } from '@/lib/session/types';

type WarningSheetProps = { schedule: Schedule; position: MatchPosition; onClose: () => void };

/** Explains the ⚠ of the match at position. */
export function WarningSheet({ schedule, position, onClose }: WarningSheetProps): ReactElement {
  const { t } = useTranslation();
  const relaxations = getMatchRelaxations(schedule, position);

  function describeRelaxation(relaxation: Relaxation): string {
    if (relaxation.kind === 'repeatedMatch') {
      return t('schedule.warningRepeatedMatch', { round: relaxation.earlierRoundIndex + 1 });
    }
    const [a, b] = relaxation.team.map((playerIndex) => schedule.players[playerIndex].label);
    return t('schedule.warningPreviousPartner', { a, b });
  }

  return (
    <Sheet
      title={t('schedule.warningTitle')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {relaxations.map(describeRelaxation).map((message) => (
        <Notice key={message} message={message} />
      ))}
      <Text color="textSecondary">{t('schedule.warningCause')}</Text>
    </Sheet>
  );
}
