import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useTranslation } from '@/lib/i18n/LanguageContext';
import { countLineBreaks } from '@/lib/roster/splitCells';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, spacing } from '@/lib/theme/tokens';
import { nameFieldProps } from './nameFieldProps';
import type { NameInput } from './useNameInput';

const MAX_VISIBLE_LINE_COUNT = 3;

type AddMemberFieldProps = { input: NameInput; isSearchable: boolean };

/** The field is multiline because a single-line native field replaces pasted line breaks with spaces. */
export function AddMemberField({ input, isSearchable }: AddMemberFieldProps): ReactElement {
  const { t } = useTranslation();
  const { text, errorMessage } = input;
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.fieldContainer}>
          <TextField
            label={t('roster.addMember')}
            placeholder={t(isSearchable ? 'roster.addOrFindMember' : 'roster.addMember')}
            accessibilityHint={t('roster.emptyMessage')}
            value={text}
            onChangeText={input.changeText}
            onSubmitEditing={input.submitText}
            isInvalid={errorMessage !== undefined}
            multiline
            numberOfLines={Math.min(MAX_VISIBLE_LINE_COUNT, countLineBreaks(text) + 1)}
            {...nameFieldProps}
            style={[styles.field, text !== '' && styles.clearableField]}
          />
          {text !== '' && (
            <IconButton
              icon="close-circle"
              label={t('roster.clearText')}
              color="textSecondary"
              onPress={input.clearText}
              style={styles.clearButton}
            />
          )}
        </View>
        <IconButton
          icon="add"
          label={t('roster.add')}
          isFilled
          onPress={input.submitText}
          style={styles.addButton}
        />
      </View>
      {errorMessage !== undefined && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  fieldContainer: { flex: 1 },
  // A multiline field aligns its text to the top, so the padding centers one line.
  field: { paddingTop: 15, paddingBottom: 15 },
  clearableField: { paddingRight: MIN_TOUCH_SIZE },
  clearButton: { position: 'absolute', top: (CONTROL_HEIGHT - MIN_TOUCH_SIZE) / 2, right: 0 },
  addButton: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
});
