import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from '../../../components/icon-button';
import { Text } from '../../../components/text';
import type { Category } from '../../../services/api/types';
import { formatCount } from '../../../shared/text';
import { createThemedStyles, radius, spacing } from '../../../shared/theme';
import { describeReminderDays, MAX_REMINDER_DAYS, setReminderDays } from './reminder-days';

/** Fits "30 days", so that the buttons do not move as the value changes. */
const VALUE_MIN_WIDTH = 54;

export function ReminderDaysStepper({ category }: { category: Category }): ReactNode {
  const styles = useStyles();
  const reminderDays = category.reminder_days;

  function changeDays(newDays: number): void {
    setReminderDays(category, newDays);
    AccessibilityInfo.announceForAccessibility(describeReminderDays(newDays));
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Fewer days for ${category.name}`}
        variant="plain"
        isDisabled={reminderDays <= 0}
        onPress={() => changeDays(reminderDays - 1)}
      />
      <View accessible style={styles.value}>
        <Text variant="label">{formatCount(reminderDays, 'day')}</Text>
        <Text variant="tab" color="muted">
          before
        </Text>
      </View>
      <IconButton
        icon={Plus}
        label={`More days for ${category.name}`}
        variant="plain"
        isDisabled={reminderDays >= MAX_REMINDER_DAYS}
        onPress={() => changeDays(reminderDays + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  value: { minWidth: VALUE_MIN_WIDTH, alignItems: 'center', paddingVertical: spacing.xs },
}));
