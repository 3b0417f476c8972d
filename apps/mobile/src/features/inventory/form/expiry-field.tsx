import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../../adapters/adapters-context';
import { Chip, ChipRow } from '../../../components/chip';
import { FieldButton } from '../../../components/field-frame';
import { Notice } from '../../../components/notice';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import { formatDate } from '../../../shared/date-format';
import { addDaysToIsoDate, parseIsoDate, toIsoDate, type IsoDate } from '../../../shared/dates';
import { sizes, useTheme } from '../../../shared/theme';
import { useToday } from '../../../shared/use-today';

const QUICK_DATES = [
  { label: 'Today', dayCount: 0 },
  { label: '3 days', dayCount: 3 },
  { label: '1 week', dayCount: 7 },
  { label: '1 month', dayCount: 30 },
];

interface ExpiryFieldProps {
  value: IsoDate | null;
  /** True until the user sets the date. */
  isSuggested: boolean;
  onChange: (date: IsoDate | null) => void;
  labelAction?: ReactNode;
}

export function ExpiryField({
  value,
  isSuggested,
  onChange,
  labelAction,
}: ExpiryFieldProps): ReactNode {
  const { colors } = useTheme();
  const { DateTimePicker } = useAdapters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateText = value === null ? 'Pick a date' : formatDate(value, today);
  const hasSuggestedDate = isSuggested && value !== null;

  return (
    <Section title="Expires" action={labelAction}>
      <FieldButton
        accessibilityLabel={`Expires: ${dateText}${hasSuggestedDate ? ', suggested' : ''}`}
        onPress={() => setIsPickerOpen(true)}
      >
        <Calendar size={sizes.icon} color={colors.onSurface} />
        <Text color={value === null ? 'muted' : 'default'} style={styles.dateText}>
          {dateText}
          {hasSuggestedDate && (
            <Text variant="caption" color="muted">
              {' · suggested'}
            </Text>
          )}
        </Text>
      </FieldButton>
      <ChipRow>
        {QUICK_DATES.map(({ label, dayCount }) => {
          const date = addDaysToIsoDate(today, dayCount);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={value === date}
              onPress={() => onChange(date)}
            />
          );
        })}
        <Chip
          label="No date"
          isSelected={value === null && !isSuggested}
          onPress={() => onChange(null)}
        />
      </ChipRow>
      {value !== null && value < today && (
        <Notice tone="orange" message="That date has passed, so it will show as expired." />
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={parseIsoDate(value ?? today)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            onChange(toIsoDate(date));
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  dateText: { flex: 1 },
});
