import { memo, useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { getInitial } from '@/lib/roster/names';
import type { Member } from '@/lib/roster/types';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';
import { deleteMember } from '@/store/useRosterStore';
import { Checkmark } from './Checkmark';
import { SwipeActions } from './SwipeActions';

type MemberRowProps = {
  member: Member;
  isAttending: boolean;
  onChangeAttendance: (member: Member, isAttending: boolean) => void;
  onEdit: (member: Member) => void;
};

export const MemberRow = memo(function MemberRow({
  member,
  isAttending,
  onChangeAttendance,
  onEdit,
}: MemberRowProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // The release of a swipe must not count as a press on the checkbox.
  const isSwipedRef = useRef(false);

  // FlashList recycles this row for other members, who must not inherit an open swipe.
  useEffect(() => {
    if (isSwipedRef.current) swipeableRef.current?.reset();
    isSwipedRef.current = false;
  }, [member.id]);

  function editMember(): void {
    Keyboard.dismiss();
    swipeableRef.current?.close();
    onEdit(member);
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        isSwipedRef.current = true;
      }}
      onSwipeableWillClose={() => {
        isSwipedRef.current = false;
      }}
      renderRightActions={() => (
        <SwipeActions onRename={editMember} onDelete={() => deleteMember(member.id)} />
      )}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
    >
      <Touchable
        role="checkbox"
        aria-label={member.name}
        aria-checked={isAttending}
        onPress={() => {
          if (!isSwipedRef.current) onChangeAttendance(member, !isAttending);
        }}
        style={styles.checkbox}
      >
        <View style={styles.avatar}>
          <Text variant="name" color={isAttending ? 'text' : 'textSecondary'} maxFontSizeMultiplier={1.2}>
            {getInitial(member.name)}
          </Text>
        </View>
        <Text variant="bodyStrong" color={isAttending ? 'text' : 'textSecondary'} style={styles.name}>
          {member.name}
        </Text>
        <Checkmark isChecked={isAttending} />
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        label={t('roster.editMember', { name: member.name })}
        color="outline"
        onPress={editMember}
      />
    </ReanimatedSwipeable>
  );
});

const useStyles = createThemedStyles((colors) => ({
  container: { borderRadius: radii.md },
  row: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  checkbox: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  name: { flex: 1, minWidth: 0, fontSize: 16 },
}));
