import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';
import { hideToast, useToastStore } from '../services/toast-store';
import { createThemedStyles, radius, sizes, typography } from '../shared/theme';
import { Text } from './text';

/** Shows the current toast on the focused screen, so that it follows the user through navigation. */
export function Toast(): ReactNode {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  return (
    <Snackbar
      visible
      // The store times the toast, because it can outlive this screen.
      duration={Infinity}
      onDismiss={hideToast}
      action={
        toast.onUndo && {
          label: 'Undo',
          onPress: toast.onUndo,
          labelStyle: typography.label,
          contentStyle: styles.action,
        }
      }
      wrapperStyle={styles.wrapper}
      style={styles.snackbar}
    >
      <Text variant="label" style={styles.message}>
        {toast.message}
      </Text>
    </Snackbar>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  snackbar: { margin: 0, borderRadius: radius.control },
  message: { color: colors.inverseOnSurface },
  action: { minHeight: sizes.touchTarget },
}));
