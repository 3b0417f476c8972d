import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../shared/announcements';
import { radius, sizes, spacing, useTheme, type Tone } from '../shared/theme';
import { Text } from './text';

interface NoticeProps {
  tone: Tone;
  icon?: LucideIcon;
  title?: string;
  message: string;
  /** A `TextButton` after the message. */
  action?: ReactNode;
}

/** An inline banner for a status, a warning or a failed request. */
export function Notice({
  tone,
  icon: Icon = CircleAlert,
  title,
  message,
  action,
}: NoticeProps): ReactNode {
  const toneColors = useTheme().colors[tone];
  useAnnouncement(title ?? message);
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: toneColors.container }]}
    >
      <Icon size={sizes.iconMedium} color={toneColors.text} />
      <View style={styles.texts}>
        {title !== undefined && <Text variant="label">{title}</Text>}
        <Text variant="caption" color={tone}>
          {message}
        </Text>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
});
