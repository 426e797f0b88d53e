import { useState, type ReactNode } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { usePressGuard } from '@/lib/hooks/usePressGuard';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { applyChange } from '@/lib/session/applyChange';
import { checkChange, type ChangeCheck } from '@/lib/session/checkChange';
import type { SessionChange } from '@/lib/session/SessionChange';
import type { Schedule } from '@/lib/session/types';
import { commitReplan } from '@/store/commitSchedule';
import { describeChange, getChangedPlayerName } from './describeChange';

/** A change moves the rows of the list, so the second press of a double tap would hit another player. */
const DOUBLE_TAP_INTERVAL_MS = 300;

/** onApplied runs once the change has been made. */
export type RequestChange = (change: SessionChange, onApplied?: () => void) => void;

type CourtOffer = Extract<ChangeCheck, { courtCount: number }> & { accept: () => void };

type SessionChanges = {
  requestChange: RequestChange;
  /** Why the last change was refused. */
  refusalMessage: string | undefined;
  /** Asks before a change that needs another court count. */
  courtOfferSheet: ReactNode;
};

export function useSessionChanges(schedule: Schedule): SessionChanges {
  const { t } = useTranslation();
  const guardPress = usePressGuard(DOUBLE_TAP_INTERVAL_MS);
  const [refusalMessage, setRefusalMessage] = useState<string>();
  const [courtOffer, setCourtOffer] = useState<CourtOffer>();

  function handleChange(change: SessionChange, onApplied?: () => void): void {
    async function commitChange(): Promise<void> {
      setCourtOffer(undefined);
      const message = describeChange(t, schedule, change);
      if (await commitReplan((current, context) => applyChange(current, change, context), message))
        onApplied?.();
    }
    const check = checkChange(schedule, change);
    const name = getChangedPlayerName(t, schedule, change);
    setRefusalMessage(check.kind === 'refused' ? t(`players.${check.reason}`, { name }) : undefined);
    if (check.kind === 'allowed') void commitChange();
    else if (check.kind !== 'refused') setCourtOffer({ ...check, accept: commitChange });
  }

  function renderCourtOffer({ kind, courtCount, playerCount, accept }: CourtOffer): ReactNode {
    const courts = t('common.courtCount', { count: courtCount });
    return (
      <ConfirmSheet
        title={t('players.changesCourtsTitle')}
        message={t(`players.${kind}`, { courts, players: t('common.playerCount', { count: playerCount }) })}
        confirmLabel={t('players.useCourts', { courts })}
        onConfirm={accept}
        onCancel={() => setCourtOffer(undefined)}
      />
    );
  }

  return {
    requestChange: (change, onApplied) => guardPress(() => handleChange(change, onApplied)),
    refusalMessage,
    courtOfferSheet: courtOffer && renderCourtOffer(courtOffer),
  };
}
