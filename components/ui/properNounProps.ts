import { Platform, type TextInputProps } from 'react-native';

/** For a field that takes the name of a person or a place. */
export const properNounProps: TextInputProps = {
  spellCheck: false,
  // iOS would correct a name to a dictionary word. On Android, false also turns off the suggestion strip.
  autoCorrect: Platform.select({ ios: false }),
};
