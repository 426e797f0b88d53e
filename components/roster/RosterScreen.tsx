import { router } from 'expo-router';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { AdBanner } from '@/components/premium/AdBanner';
import { NextBar } from '@/components/setup/NextBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { WhileFocused } from '@/components/ui/WhileFocused';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { listAttendees, searchMembers } from '@/lib/roster/members';
import { normalizeName } from '@/lib/roster/names';
import { isSingleName } from '@/lib/roster/parseNameList';
import type { Member } from '@/lib/roster/types';
import { listValidCourtCounts } from '@/lib/scheduling/sizes';
import { describePlayerCount } from '@/lib/setup/describePlayerCount';
import { setAttendance, useRosterStore } from '@/store/useRosterStore';
import { updateSetup } from '@/store/useSetupStore';
import { AddMemberField } from './AddMemberField';
import { EditMemberSheet } from './EditMemberSheet';
import { ImportSheet } from './ImportSheet';
import { MemberList } from './MemberList';
import { MemberRow } from './MemberRow';
import { ReorderScreen } from './ReorderScreen';
import { RosterActions } from './RosterActions';
import { RosterMenuSheet } from './RosterMenuSheet';
import { useDiscardGuard } from './useDiscardGuard';
import { useNameInput } from './useNameInput';

/** From this size on, the Add member field also filters the list. */
const MIN_SEARCHABLE_MEMBER_COUNT = 25;

function openSetup(): void {
  Keyboard.dismiss();
  updateSetup({ mode: 'name' });
  router.navigate('/setup');
}

export function RosterScreen(): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const roster = useRosterStore();
  const { members } = roster;
  const input = useNameInput();
  const { clearText } = input;
  const { guardAction, discardSheet } = useDiscardGuard(input.text, clearText);
  const [editedMember, setEditedMember] = useState<Member>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isReordering, setIsReordering] = useState(false);

  const attendees = new Set(listAttendees(roster));
  const isSearchable = members.length >= MIN_SEARCHABLE_MEMBER_COUNT;
  const query = isSearchable && isSingleName(input.text) ? normalizeName(input.text) : '';
  const visibleMembers = useMemo(() => (query ? searchMembers(members, query) : members), [members, query]);

  const changeAttendance = useCallback(
    (member: Member, isAttending: boolean) => {
      setAttendance([member.id], isAttending);
      if (query) clearText();
    },
    [query, clearText],
  );

  if (isReordering) {
    return (
      <>
        <ReorderScreen onDone={() => setIsReordering(false)} />
        <WhileFocused>{discardSheet}</WhileFocused>
      </>
    );
  }
  return (
    <>
      <Screen
        hasOwnScroll
        header={
          <ScreenHeader title={t('roster.title')}>
            {members.length > 0 && (
              <RosterActions hasAttendees={attendees.size > 0} onOpenMenu={() => setIsMenuOpen(true)} />
            )}
          </ScreenHeader>
        }
        footer={
          <NextBar
            title={t('roster.attending', { count: attendees.size })}
            description={describePlayerCount(attendees.size, translator)}
            isDisabled={listValidCourtCounts(attendees.size).length === 0}
            onNext={() => guardAction(openSetup)}
          />
        }
      >
        <AddMemberField input={input} isSearchable={isSearchable} />
        <MemberList
          members={visibleMembers}
          revealedMemberId={input.addedMemberId}
          emptyState={
            members.length === 0 ? (
              <EmptyState
                icon="people-outline"
                title={t('roster.emptyTitle')}
                message={t('roster.emptyMessage')}
              />
            ) : (
              <EmptyState
                icon="person-add-outline"
                title={t('roster.noMatchTitle')}
                message={t('roster.noMatchMessage')}
              />
            )
          }
          renderMember={(member) => (
            <MemberRow
              member={member}
              isAttending={attendees.has(member)}
              onChangeAttendance={changeAttendance}
              onEdit={setEditedMember}
            />
          )}
        />
        <AdBanner />
      </Screen>
      <WhileFocused>
        {input.isPreviewOpen && (
          <ImportSheet text={input.text} onImport={input.importList} onClose={input.closePreview} />
        )}
        {editedMember && <EditMemberSheet member={editedMember} onClose={() => setEditedMember(undefined)} />}
        {isMenuOpen && (
          <RosterMenuSheet onReorder={() => setIsReordering(true)} onClose={() => setIsMenuOpen(false)} />
        )}
        {discardSheet}
      </WhileFocused>
    </>
  );
}
