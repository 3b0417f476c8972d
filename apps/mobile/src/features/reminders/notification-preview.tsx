import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { createThemedStyles, radius, shadows, spacing } from '../../shared/theme';

interface NotificationPreviewProps {
  heading: string;
  schedule: string;
  icon: ReactNode;
  title: string;
  body: string;
}

/** Draws a notification in the style of a lock screen. */
export function NotificationPreview({
  heading,
  schedule,
  icon,
  title,
  body,
}: NotificationPreviewProps): ReactNode {
  const styles = useStyles();
  return (
    <Card tone="brand">
      <View style={styles.headingRow}>
        <Text variant="label" color="brand">
          {heading}
        </Text>
        <Text variant="caption" color="brand">
          {schedule}
        </Text>
      </View>
      <View accessible style={styles.notification}>
        {icon}
        <View style={styles.texts}>
          <Text variant="name">{title}</Text>
          <Text variant="caption" color="muted">
            {body}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  headingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
