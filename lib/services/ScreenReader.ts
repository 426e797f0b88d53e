import type { View } from 'react-native';

export type ScreenReader = {
  /** Moves the focus of VoiceOver or TalkBack to view. */
  focusView: (view: View) => void;
};
