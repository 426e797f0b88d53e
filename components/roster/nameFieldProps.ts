import { Platform, type TextInputProps } from 'react-native';

export const nameFieldProps: TextInputProps = {
  submitBehavior: 'submit',
  returnKeyType: 'done',
  autoCapitalize: 'words',
  autoComplete: 'off',
  spellCheck: false,
  // iOS would correct a name to a dictionary word. On Android, false also turns off the suggestion strip.
  autoCorrect: Platform.select({ ios: false }),
};
