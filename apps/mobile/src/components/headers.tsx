import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../shared/theme';
import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { OfflineBanner } from './offline-banner';
import { Text } from './text';

interface TitleHeaderProps {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function TitleHeader({ title, subtitle, action }: TitleHeaderProps): ReactNode {
  return (
    <View style={styles.row}>
      <View style={styles.title}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

/** The large title of a tab, with the Offline banner below it. */
export function TabHeader(props: TitleHeaderProps): ReactNode {
  return (
    <>
      <TitleHeader {...props} />
      <OfflineBanner />
    </>
  );
}

interface StackHeaderProps {
  title?: string;
  exit?: 'back' | 'close';
  onExit?: () => void;
  action?: ReactNode;
}

/** The header of a screen that opens over the tabs. */
export function StackHeader({
  title,
  exit = 'back',
  onExit = navigateBack,
  action,
}: StackHeaderProps): ReactNode {
  return (
    <View style={styles.row}>
      {exit === 'back' ? (
        <IconButton icon={ChevronLeft} label="Back" onPress={onExit} />
      ) : (
        <IconButton icon={X} label="Close" onPress={onExit} />
      )}
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="name"
            isCentered
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
