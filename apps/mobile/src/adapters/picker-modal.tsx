import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { Button } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, sizes, spacing } from '../shared/theme';

interface PickerModalProps {
  children: ReactNode;
  onConfirm: () => void;
  onDismiss: () => void;
}

/** Adds Cancel and Done to a date or time picker that has no dialog of its own. */
export function PickerModal({ children, onConfirm, onDismiss }: PickerModalProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={styles.backdrop}>
        <Pressable accessible={false} tabIndex={-1} style={styles.fill} onPress={onDismiss} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          <View style={styles.picker}>{children}</View>
          <View style={styles.actions}>
            <Button mode="contained-tonal" style={styles.fill} onPress={onDismiss}>
              Cancel
            </Button>
            <Button mode="contained" style={styles.fill} onPress={onConfirm}>
              Done
            </Button>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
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
  actions: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
