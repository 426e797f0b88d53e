import { useState, type ReactNode } from 'react';
import { usePressGuard } from '@/lib/hooks/usePressGuard';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { applyChange } from '@/lib/session/applyChange';
import { checkChange } from '@/lib/session/checkChange';
import { listCancelledMatches } from '@/lib/session/fillVacatedSlots';
import type { SessionChange } from '@/lib/session/SessionChange';
import type { Schedule } from '@/lib/session/types';
import { getPlayerName } from '@/lib/setup/getPlayerName';
import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/theme/tokens';
import { commitReplan } from '@/store/commitSchedule';
import { ConsequenceSheet, type Consequences } from './ConsequenceSheet';
import { describeChange } from './describeChange';

/** onApplied runs once the change has been made. */
export type RequestChange = (change: SessionChange, onApplied?: () => void) => void;

type SessionChanges = {
  requestChange: RequestChange;
  /** Why the last change was refused. */
  refusalMessage: string | undefined;
  confirmationSheet: ReactNode;
};

export function useSessionChanges(schedule: Schedule): SessionChanges {
  const translator = useTranslation();
  const guardPress = usePressGuard(DOUBLE_TAP_INTERVAL_MS);
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const [unconfirmed, setUnconfirmed] = useState<Consequences & { onConfirm: () => void }>();

  async function commitChange(change: SessionChange, onApplied?: () => void): Promise<void> {
    setUnconfirmed(undefined);
    const isApplied = await commitReplan(
      (current, context) => applyChange(current, change, context),
      (before, after) => describeChange(translator, change, before, after),
    );
    if (isApplied) onApplied?.();
  }

  function handleChange(change: SessionChange, onApplied?: () => void): void {
    const check = checkChange(schedule, change);
    if (check.kind === 'refused') {
      const name =
        change.kind === 'addPlayer' ? getPlayerName(change.player.label, schedule.mode, translator) : '';
      return setRefusalMessage(translator.t(`players.${check.reason}`, { name }));
    }
    setRefusalMessage(undefined);
    const courtChange = check.kind === 'allowed' ? undefined : check;
    const cancelledMatches = change.kind === 'removePlayer' ? listCancelledMatches(schedule, change.key) : [];
    const onConfirm = (): void => void commitChange(change, onApplied);
    if (courtChange || cancelledMatches.length > 0)
      setUnconfirmed({ courtChange, cancelledMatches, onConfirm });
    else onConfirm();
  }

  function requestChange(change: SessionChange, onApplied?: () => void): void {
    // The round stepper is meant to be tapped repeatedly. The other changes move rows under the finger.
    if (change.kind === 'addRound' || change.kind === 'removeRound') handleChange(change, onApplied);
    else guardPress(() => handleChange(change, onApplied));
  }

  return {
    requestChange,
    refusalMessage,
    confirmationSheet: unconfirmed && (
      <ConsequenceSheet {...unconfirmed} onCancel={() => setUnconfirmed(undefined)} />
    ),
  };
}
