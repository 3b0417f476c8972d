import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState, type ReactNode } from 'react';
import { ConfirmDialog } from './confirm-dialog';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardDialog: ReactNode;
  /** Lifts the guard and calls `save`. Later calls do nothing, so a double tap saves once. */
  saveOnce: (save: () => void) => void;
}

/** Asks before any navigation, swipe or Android back press removes a screen with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function saveOnce(save: () => void): void {
    if (isSavedRef.current) return;
    isSavedRef.current = true;
    save();
  }

  const discardDialog = blockedAction && (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you've entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, saveOnce };
}
