import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, sizes, spacing } from '../shared/theme';
import { Toast } from './toast';

interface ScreenProps {
  header?: ReactNode;
  /** The main actions, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** "scroll" pads and scrolls the children. "fill" leaves both to a list or a camera. */
  layout?: 'scroll' | 'fill';
  children: ReactNode;
}

/** The frame of every screen: safe areas, keyboard avoidance, tablet width and the toast. */
export function Screen({
  header,
  footer,
  floatingButton,
  layout = 'scroll',
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const coveredHeight = footer ? footerHeight : bottomInset;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: coveredHeight }]}>
      <View style={[styles.column, styles.body]}>
        <View style={styles.header}>{header}</View>
        {layout === 'scroll' ? (
          <KeyboardAwareScrollView
            bottomOffset={coveredHeight + spacing.xxl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.scrollContent}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </View>

      <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.overlay}>
        <View style={[styles.column, styles.floatingArea]}>
          {floatingButton}
          <Toast />
        </View>
        {footer ? (
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            <View style={[styles.column, styles.footerContent]}>{footer}</View>
          </View>
        ) : (
          <View key="inset" style={{ height: bottomInset }} />
        )}
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  body: { flex: 1 },
  header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  scrollContent: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  floatingArea: {
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
  footer: {
    borderTopWidth: sizes.border,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
