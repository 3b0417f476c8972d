import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  radius,
  sizes,
  spacing,
  useTheme,
  type Tone,
} from '../shared/theme';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone, icon: Icon }: BadgeProps): ReactNode {
  const toneColors = useTheme().colors[tone];
  return (
    <View testID="badge" style={[styles.badge, { backgroundColor: toneColors.container }]}>
      {Icon && <Icon size={sizes.iconSmall} color={toneColors.text} style={styles.icon} />}
      <Text
        variant="badge"
        color={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  icon: { flexShrink: 0 },
});
