import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { DiscardDialog } from './discard-dialog';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactNode;
  /** Disables the guard and calls `save`. Later calls do nothing, so a double tap saves once. */
  saveOnce: (save: () => void) => void;
  /** Guards an action that drops the input without a navigation. */
  confirmDiscard: (discard: () => void) => void;
}

/** Asks before any navigation, swipe or Android back press removes a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<{ discard: () => void } | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const removeScreen = (): void => navigation.dispatch(data.action);
    if (isDisabledRef.current) removeScreen();
    else setPendingAction({ discard: removeScreen });
  });

  function runFinalAction(action: () => void): void {
    if (isDisabledRef.current) return;
    isDisabledRef.current = true;
    action();
  }

  function confirmDiscard(discard: () => void): void {
    if (hasUnsavedInput) setPendingAction({ discard: () => runFinalAction(discard) });
    else discard();
  }

  const discardDialog = pendingAction && (
    <DiscardDialog
      onDiscard={() => {
        setPendingAction(null);
        pendingAction.discard();
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
  return { discardDialog, saveOnce: runFinalAction, confirmDiscard };
}
