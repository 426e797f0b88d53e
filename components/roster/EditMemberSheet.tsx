import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { describeNameProblem } from '@/lib/roster/describeNameProblem';
import { findNameProblem, type NameProblem } from '@/lib/roster/members';
import { normalizeName } from '@/lib/roster/names';
import type { Member } from '@/lib/roster/types';
import { spacing } from '@/lib/theme/tokens';
import { deleteMember, updateMember, useRosterStore } from '@/store/useRosterStore';
import { DiscardSheet } from './DiscardSheet';
import { nameFieldProps } from './nameFieldProps';

type EditMemberSheetProps = { member: Member; onClose: () => void };

export function EditMemberSheet({ member, onClose }: EditMemberSheetProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const [text, setText] = useState(member.name);
  const [problem, setProblem] = useState<NameProblem>();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const name = normalizeName(text);

  function saveName(): void {
    const otherMembers = useRosterStore.getState().members.filter(({ id }) => id !== member.id);
    const nameProblem = findNameProblem(name, otherMembers);
    if (nameProblem) return setProblem(nameProblem);
    updateMember(member.id, { name });
    onClose();
  }

  function requestClose(): void {
    if (name === member.name || name === '') onClose();
    else setIsConfirmingDiscard(true);
  }

  if (isConfirmingDiscard) {
    return <DiscardSheet text={text} onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />;
  }
  return (
    <Sheet
      title={t('roster.editTitle')}
      onClose={requestClose}
      footer={
        <View style={styles.buttons}>
          <Button
            label={t('common.delete')}
            variant="danger"
            icon="trash"
            style={styles.button}
            onPress={() => {
              onClose();
              deleteMember(member.id);
            }}
          />
          <Button label={t('common.save')} style={styles.button} onPress={saveName} />
        </View>
      }
    >
      <View>
        <TextField
          label={t('roster.name')}
          value={text}
          onChangeText={(newText) => {
            setText(newText);
            setProblem(undefined);
          }}
          onSubmitEditing={saveName}
          isInvalid={problem !== undefined}
          autoFocus
          {...nameFieldProps}
        />
        {problem && <FieldError message={describeNameProblem(problem, translator)} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
