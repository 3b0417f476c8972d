import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { createThemedStyles, radius, sizes, spacing } from '../shared/theme';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { FieldError } from './field-frame';
import { Text } from './text';

const MAX_HEIGHT_RATIO = 0.8;

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A question with two answers. It is open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isLoading,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  // In points, because on iOS Paper would resolve a percentage against the dialog's own content.
  const dialogSize = {
    width: Math.min(window.width - 2 * spacing.xl, sizes.maxDialogWidth),
    maxHeight: window.height * MAX_HEIGHT_RATIO,
  };

  // The keyboard would cover the buttons.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} testID="dialog" style={[styles.dialog, dialogSize]}>
        <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="muted" style={styles.message}>
            {message}
          </Text>
          <FieldError message={errorMessage} />
          <ButtonRow>
            <Button label={cancelLabel} variant="neutral" onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              isLoading={isLoading}
              onPress={onConfirm}
            />
          </ButtonRow>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  scrollView: { marginTop: 0 },
  content: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.md },
}));
