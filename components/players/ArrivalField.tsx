import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChipButton } from '@/components/ui/ChipButton';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { MAX_NAME_LENGTH } from '@/lib/roster/names';
import { listAbsentMembers, resolveArrival } from '@/lib/session/arrivals';
import type { Schedule } from '@/lib/session/types';
import { CONTROL_HEIGHT, spacing } from '@/lib/theme/tokens';
import { useRosterStore } from '@/store/useRosterStore';
import type { RequestChange } from './useSessionChanges';

const MAX_SUGGESTION_COUNT = 20;

type ArrivalFieldProps = { schedule: Schedule; requestChange: RequestChange };

/** Adds a late arrival by name, and suggests the members who are not in the schedule. */
export function ArrivalField({ schedule, requestChange }: ArrivalFieldProps): ReactElement {
  const { t } = useTranslation();
  const members = useRosterStore((state) => state.members);
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const suggestions = listAbsentMembers(schedule, members, text).slice(0, MAX_SUGGESTION_COUNT);

  function changeText(newText: string): void {
    setText(newText);
    setErrorMessage(undefined);
  }

  function addPlayer(name: string): void {
    const arrival = resolveArrival(schedule, members, name);
    if (arrival.kind === 'player')
      requestChange({ kind: 'addPlayer', player: arrival.player }, () => changeText(''));
    else setErrorMessage(t(`players.${arrival.kind}`, { max: MAX_NAME_LENGTH }));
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
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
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
