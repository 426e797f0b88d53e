import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Member } from '@/lib/roster/types';
import { spacing } from '@/lib/theme/tokens';

type MemberListProps = {
  members: readonly Member[];
  renderMember: (member: Member, index: number) => ReactElement;
  /** The list scrolls to its end, where new members go, when this changes. */
  revealedMemberId?: string;
  emptyState?: ReactElement;
};

export function MemberList({
  members,
  renderMember,
  revealedMemberId,
  emptyState,
}: MemberListProps): ReactElement {
  const listRef = useRef<FlashListRef<Member>>(null);
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const contentStyle = { paddingHorizontal: spacing.gutter, paddingBottom: keyboardHeight + spacing.sm };

  useEffect(() => {
    if (revealedMemberId !== undefined) listRef.current?.scrollToEnd();
  }, [revealedMemberId]);

  if (members.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.empty, contentStyle]}>
        {emptyState}
      </ScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={members}
      keyExtractor={(member) => member.id}
      renderItem={({ item, index }) => <View style={styles.item}>{renderMember(item, index)}</View>}
      // Anchoring would scroll along with a moved row and hide one restored at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  item: { paddingBottom: 6 },
});
