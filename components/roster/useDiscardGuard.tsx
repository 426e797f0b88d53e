import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { DiscardSheet } from './DiscardSheet';

type DiscardGuard = {
  /** Runs action, after a confirmation when there is unsaved text. */
  guardAction: (action: () => void) => void;
  /** Render this as a later sibling of Screen. */
  discardSheet: ReactNode;
};

/** Asks before the screen is left, by any way back or through guardAction, while text is not blank. */
export function useDiscardGuard(text: string, onDiscard: () => void): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<{ runAction: () => void }>();
  const hasText = text.trim() !== '';

  function guardAction(action: () => void): void {
    if (!hasText) return action();
    Keyboard.dismiss();
    setPendingAction({ runAction: action });
  }

  usePreventRemove(hasText, ({ data }) => guardAction(() => navigation.dispatch(data.action)));

  const discardSheet = pendingAction && (
    <DiscardSheet
      text={text}
      onCancel={() => setPendingAction(undefined)}
      onDiscard={() => {
        setPendingAction(undefined);
        onDiscard();
        pendingAction.runAction();
      }}
    />
  );
  return { guardAction, discardSheet };
}
