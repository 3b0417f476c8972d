import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useTheme, type Tone } from '../shared/theme';
import { Mascot, type MascotMood } from './mascot';
import { Text } from './text';
import { Touchable } from './touchable';

export interface MascotMessage {
  mood: MascotMood;
  tone: Tone;
  title: string;
  message: string;
}

interface MascotCardProps extends MascotMessage {
  onPress?: () => void;
}

export function MascotCard({ mood, tone, title, message, onPress }: MascotCardProps): ReactNode {
  const { colors } = useTheme();
  const style = [styles.card, { backgroundColor: colors[tone].container }];
  const content = (
    <>
      <Mascot mood={mood} size={sizes.mascotSmall} />
      <View style={styles.texts}>
        <Text variant="name">{title}</Text>
        <Text variant="caption" color={tone}>
          {message}
        </Text>
      </View>
    </>
  );

  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={style}>
      {content}
      <ChevronRight size={sizes.icon} color={colors.onSurface} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
