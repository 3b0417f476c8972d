import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import {
  COMPACT_MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  useTheme,
  type Tone,
} from '../../../shared/theme';
import { useIsNarrowLayout } from '../../../shared/use-is-narrow-layout';
import type { CardAction } from './item-card';

export interface SwipeAction extends CardAction {
  icon: LucideIcon;
  tone: Tone;
}

interface SwipeActionsProps {
  actions: SwipeAction[];
  /** A closed row reserves the width without mounting the buttons, which keeps scrolling fast. */
  isRevealed: boolean;
}

export function SwipeActions({ actions, isRevealed }: SwipeActionsProps): ReactNode {
  const { colors } = useTheme();
  const isNarrow = useIsNarrowLayout();
  const width = actions.length * (sizes.swipeAction + spacing.xs);
  return (
    <View style={[styles.row, { width }]}>
      {isRevealed &&
        actions.map(({ label, icon: Icon, tone, onPress }) => (
          <Touchable
            key={label}
            onPress={onPress}
            style={[styles.action, { backgroundColor: colors[tone].text }]}
          >
            <Icon size={sizes.icon} color={colors.onPrimary} />
            <Text
              variant="tab"
              isCentered
              // Scaled text can wrap to a third line, which fits only beside a stacked card.
              allowFontScaling={isNarrow}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={{ color: colors.onPrimary }}
            >
              {label}
            </Text>
          </Touchable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  action: {
    width: sizes.swipeAction,
    marginLeft: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.itemCard,
  },
});
