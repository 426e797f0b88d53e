import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { MAX_MEMBER_COUNT } from '@/lib/roster/members';
import { clearAttendance, markAllAttending, sortMembers, useRosterStore } from '@/store/useRosterStore';

type RosterMenuSheetProps = { onReorder: () => void; onClose: () => void };

export function RosterMenuSheet({ onReorder, onClose }: RosterMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const memberCount = useRosterStore((roster) => roster.members.length);
  const actions = [
    { icon: 'checkmark-done', title: t('roster.selectAll'), onSelect: markAllAttending },
    { icon: 'ellipse-outline', title: t('roster.selectNone'), onSelect: clearAttendance },
    { icon: 'swap-vertical', title: t('roster.reorder'), onSelect: onReorder },
    { icon: 'text', title: t('roster.sortByName'), onSelect: sortMembers },
  ] as const;
  return (
    <Sheet title={t('roster.menu')} onClose={onClose}>
      <RowGroup>
        {actions.map(({ icon, title, onSelect }) => (
          <ActionRow
            key={title}
            icon={icon}
            title={title}
            trailingIcon={null}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('roster.memberCount', { count: memberCount, max: MAX_MEMBER_COUNT })}
      </Text>
    </Sheet>
  );
}
