import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/button';
import { ButtonRow } from '../components/button-row';
import { createThemedStyles, radius, sizes, spacing } from '../shared/theme';

interface PickerModalProps {
  children: ReactNode;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Adds Cancel and Done to a date or time picker that has no dialog of its own. */
export function PickerModal({ children, onConfirm, onDismiss }: PickerModalProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.dismissArea}
          onPress={onDismiss}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.picker}>{children}</View>
          <View style={styles.actions}>
            <ButtonRow>
              <Button label="Cancel" variant="tonal" onPress={onDismiss} />
              <Button label="Done" onPress={onConfirm} />
            </ButtonRow>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
  // No horizontal padding: the iOS calendar is 320 points wide, like the narrowest phone.
  sheet: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  picker: { alignItems: 'center' },
  actions: { paddingHorizontal: spacing.lg },
}));
