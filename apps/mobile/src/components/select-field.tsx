import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, useTheme } from '../shared/theme';
import { FieldButton } from './field-frame';
import { OptionSheet } from './option-sheet';
import { Section } from './section';
import { Text } from './text';

interface SelectFieldProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Shown in the field. It can be shorter than the label of the option. */
  valueText: string;
  hint?: string;
  onChange: (value: Value) => void;
}

/** A field that opens its options in a sheet. */
export function SelectField<Value extends string>({
  label,
  options,
  value,
  valueText,
  hint,
  onChange,
}: SelectFieldProps<Value>): ReactNode {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title={label}>
      <FieldButton
        accessibilityLabel={`${label}: ${valueText}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text style={styles.value}>{valueText}</Text>
        <ChevronDown size={sizes.iconMedium} color={colors.onSurface} />
      </FieldButton>
      {hint !== undefined && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
      {isSheetOpen && (
        <OptionSheet
          title={label}
          options={options}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
