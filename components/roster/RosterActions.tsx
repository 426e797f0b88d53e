import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { TextButton } from '@/components/ui/TextButton';
import { usePressGuard } from '@/lib/hooks/usePressGuard';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { clearAttendance, markAllAttending } from '@/store/useRosterStore';

type RosterActionsProps = { hasAttendees: boolean; onOpenMenu: () => void };

export function RosterActions({ hasAttendees, onOpenMenu }: RosterActionsProps): ReactElement {
  const { t } = useTranslation();
  const guardPress = usePressGuard();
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
