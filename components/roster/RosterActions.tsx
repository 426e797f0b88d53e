import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { usePressGuard } from '@/lib/hooks/usePressGuard';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { clearAttendance, markAllAttending } from '@/store/useRosterStore';

/** Clear turns into All under the finger, so the second press of a double tap must not count. */
const DOUBLE_TAP_INTERVAL_MS = 500;

type RosterActionsProps = { hasAttendees: boolean; onOpenMenu: () => void };

export function RosterActions({ hasAttendees, onOpenMenu }: RosterActionsProps): ReactElement {
  const { t } = useTranslation();
  const guardPress = usePressGuard(DOUBLE_TAP_INTERVAL_MS);
  return (
    <>
      <TextButton
        label={t(hasAttendees ? 'roster.clear' : 'roster.all')}
        onPress={() => guardPress(hasAttendees ? clearAttendance : markAllAttending)}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('roster.menu')}
        onPress={() => {
          Keyboard.dismiss();
          onOpenMenu();
        }}
      />
    </>
  );
}
