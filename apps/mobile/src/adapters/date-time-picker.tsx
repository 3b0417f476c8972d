import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../shared/theme';
import { PickerModal } from './picker-modal';

/** The picker is open while it is mounted. The parent unmounts it in both callbacks. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  onConfirm: (date: Date) => void;
  onDismiss: () => void;
}

// The library's Android component resets the open dialog to `value` whenever a callback changes.
function AndroidDateTimePicker({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const [initialValue] = useState(value);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleDismiss(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode, initialValue]);

  return null;
}

function IosDateTimePicker({ mode, value, onConfirm, onDismiss }: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <PickerModal onConfirm={() => onConfirm(selectedValue)} onDismiss={onDismiss}>
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => setSelectedValue(date)}
      />
    </PickerModal>
  );
}

export const DateTimePicker: ComponentType<DateTimePickerProps> =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;
