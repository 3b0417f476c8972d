import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../../../apps/mobile/src/adapters/date-time-picker';
import { PickerModal } from '../../../apps/mobile/src/adapters/picker-modal';
import {
  radius,
  sizes,
  spacing,
  typography,
  useTheme,
} from '../../../apps/mobile/src/shared/theme';

const INPUTS = {
  date: { label: 'Date', valueFormat: 'yyyy-MM-dd' },
  time: { label: 'Time', valueFormat: 'HH:mm' },
};

export function PreviewDateTimePicker({
  mode,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { label, valueFormat } = INPUTS[mode];
  const [inputValue, setInputValue] = useState(format(value, valueFormat));
  const selectedDate = parse(inputValue, valueFormat, value);

  return (
    <PickerModal
      onConfirm={() => onConfirm(isValid(selectedDate) ? selectedDate : value)}
      onDismiss={onDismiss}
    >
      <input
        type={mode}
        aria-label={label}
        value={inputValue}
        onChange={(event) => setInputValue(event.target.value)}
        style={{
          margin: spacing.lg,
          padding: spacing.lg,
          border: `${sizes.border}px solid ${colors.outline}`,
          borderRadius: radius.control,
          background: colors.surface,
          color: colors.onSurface,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: typography.heading.fontFamily,
          fontSize: typography.heading.fontSize,
        }}
      />
    </PickerModal>
  );
}
