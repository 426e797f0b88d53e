import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { MessageKey } from '@/lib/i18n/catalog';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { findFirstUnstartedRound, hasPlayBegun } from '@/lib/session/progress';
import { regenerateSchedule, type RegenerationScope } from '@/lib/session/regenerateSchedule';
import type { Schedule } from '@/lib/session/types';
import { commitReplan } from '@/store/commitSchedule';

type RegenerateSheetProps = { schedule: Schedule; onClose: () => void };

function getMessageKey(isStarted: boolean, hasRemainingRounds: boolean): MessageKey {
  if (!isStarted) return 'schedule.regenerateMessage';
  return hasRemainingRounds ? 'schedule.regenerateStartedMessage' : 'schedule.regenerateAllStartedMessage';
}

export function RegenerateSheet({ schedule, onClose }: RegenerateSheetProps): ReactElement {
  const { t } = useTranslation();
  const isStarted = hasPlayBegun(schedule);
  const hasRemainingRounds = findFirstUnstartedRound(schedule) !== undefined;

  function confirmScope(scope: RegenerationScope): void {
    onClose();
    void commitReplan(
      (current, context) => regenerateSchedule(current, scope, context),
      () => t('schedule.regenerated'),
    );
  }

  return (
    <Sheet
      title={t('schedule.regenerateTitle')}
      onClose={onClose}
      footer={
        <>
          {hasRemainingRounds && (
            <Button
              icon="shuffle"
              label={t(isStarted ? 'schedule.regenerateRemaining' : 'schedule.regenerate')}
              onPress={() => confirmScope('remainingRounds')}
            />
          )}
          {isStarted && (
            <Button
              variant="danger"
              label={t('schedule.regenerateAll')}
              onPress={() => confirmScope('allRounds')}
            />
          )}
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{t(getMessageKey(isStarted, hasRemainingRounds))}</Text>
    </Sheet>
  );
}
