import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { nameFieldProps } from '@/components/roster/nameFieldProps';
import { ChipButton } from '@/components/ui/ChipButton';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { describeNameProblem } from '@/lib/roster/describeNameProblem';
import { listAbsentMembers, resolveArrival } from '@/lib/session/arrivals';
import type { PlayerRef, Schedule } from '@/lib/session/types';
import { CONTROL_HEIGHT, spacing } from '@/lib/theme/tokens';
import { useRosterStore } from '@/store/useRosterStore';

const MAX_SUGGESTION_COUNT = 20;

type ArrivalFieldProps = {
  schedule: Schedule;
  onAdd: (player: PlayerRef, onAdded: () => void) => void;
  onChangeText: (text: string) => void;
};

/** Adds a late arrival by name, and suggests the members who are not in the schedule. */
export function ArrivalField({ schedule, onAdd, onChangeText }: ArrivalFieldProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const members = useRosterStore((state) => state.members);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const suggestions = listAbsentMembers(schedule, members, text).slice(0, MAX_SUGGESTION_COUNT);

  function changeText(newText: string): void {
    setText(newText);
    onChangeText(newText);
    setErrorMessage(undefined);
  }

  function addPlayer(name: string): void {
    const arrival = resolveArrival(schedule, members, name);
    if (arrival.kind === 'player') onAdd(arrival.player, () => changeText(''));
    else setErrorMessage(describeNameProblem(arrival, translator));
  }

  return (
    <View>
      <View style={styles.row}>
        <TextField
          label={t('players.nameField')}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => addPlayer(text)}
          isInvalid={errorMessage !== undefined}
          {...nameFieldProps}
          style={styles.field}
        />
        <IconButton
          icon="add"
          label={t('players.add')}
          isFilled
          onPress={() => addPlayer(text)}
          style={styles.button}
        />
      </View>
      {errorMessage && <FieldError message={errorMessage} />}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.row}
      >
        {suggestions.map(({ id, name }) => (
          <ChipButton
            key={id}
            icon="add"
            label={name}
            accessibilityLabel={t('players.addMember', { name })}
            onPress={() => addPlayer(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1, minWidth: 0 },
  button: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
