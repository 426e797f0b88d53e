import type { TextInputProps } from 'react-native';
import { properNounProps } from '@/components/ui/properNounProps';

export const nameFieldProps: TextInputProps = {
  ...properNounProps,
  submitBehavior: 'submit',
  returnKeyType: 'done',
  autoCapitalize: 'words',
  autoComplete: 'off',
};
