import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, createThemedStyles, radius, sizes, spacing } from '../shared/theme';
import { DiscardDialog } from './discard-dialog';
import { IconButton } from './icon-button';
import { Text } from './text';

const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

interface SheetProps {
  title: string;
  /** Focus a field here: Android shows no keyboard for `autoFocus` inside a new modal. */
  onOpen?: () => void;
  onClose: () => void;
  /** Asks before closing. The children unmount meanwhile, so the parent must hold their values. */
  hasUnsavedInput?: boolean;
  children: ReactNode;
}

/** A bottom sheet that fits its content and stays above the keyboard. It is open while mounted. */
export function Sheet({
  title,
  onOpen,
  onClose,
  hasUnsavedInput = false,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else onClose();
  }

  // The dialog replaces the sheet, because the modal would cover it.
  if (isConfirmingDiscard) {
    return <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />;
  }

  return (
    // Modal handles Android's back button and hides the screen behind from screen readers.
    <Modal
      testID="sheet"
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={requestClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={requestClose}
          style={styles.dismissArea}
        />
        <View
          style={[
            styles.column,
            { marginTop: insets.top + spacing.xl, marginBottom: keyboardHeight },
          ]}
        >
          <BottomSheet
            // The defaults announce the whole sheet as one slider.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            handleComponent={null}
            backgroundComponent={null}
            enablePanDownToClose
            enableOverDrag={false}
            overDragResistanceFactor={0}
            animationConfigs={ANIMATION_CONFIG}
            onChange={(index) => index === 0 && onOpen?.()}
            onClose={requestClose}
            style={styles.sheet}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                <View style={styles.titleRow}>
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                  <IconButton icon={X} label="Close" onPress={requestClose} />
                </View>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.backdrop },
  dismissArea: { position: 'absolute', inset: 0 },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, pointerEvents: 'box-none' },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.background,
  },
  content: { gap: spacing.md, padding: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
