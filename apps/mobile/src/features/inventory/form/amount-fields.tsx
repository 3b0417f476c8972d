import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Controller, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FieldButton } from '../../../components/field-frame';
import { OptionSheet } from '../../../components/option-sheet';
import { Section } from '../../../components/section';
import { Text } from '../../../components/text';
import type { Unit } from '../../../services/api/types';
import { capitalizeText } from '../../../shared/text';
import { sizes, spacing, useTheme } from '../../../shared/theme';
import { useIsNarrowLayout } from '../../../shared/use-is-narrow-layout';
import { UNITS } from '../quantity';
import type { ItemFormControl } from './item-form-schema';
import { QuantityField } from './quantity-field';

const UNIT_OPTIONS = Object.values(UNITS).map(({ value, symbol, singularName }) => ({
  value,
  label: `${capitalizeText(singularName)}s (${symbol})`,
}));

function UnitField({
  value,
  onChange,
}: {
  value: Unit;
  onChange: (unit: Unit) => void;
}): ReactNode {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title="Unit">
      <FieldButton
        accessibilityLabel={`Unit: ${UNITS[value].symbol}`}
        onPress={() => setIsSheetOpen(true)}
      >
        <Text style={styles.unitText}>{UNITS[value].symbol}</Text>
        <ChevronDown size={sizes.iconMedium} color={colors.onSurface} />
      </FieldButton>
      {isSheetOpen && (
        <OptionSheet
          title="Unit"
          options={UNIT_OPTIONS}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

export function AmountFields({ control }: { control: ItemFormControl }): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;
  return (
    <View style={isNarrow ? styles.column : styles.row}>
      <View style={!isNarrow && styles.quantity}>
        <Controller
          control={control}
          name="quantity"
          render={({ field, fieldState }) => (
            <QuantityField
              ref={field.ref}
              label="Quantity"
              unit={unit}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </View>
      <View style={!isNarrow && styles.unit}>
        <UnitField value={unit} onChange={setUnit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  quantity: { flex: 1 },
  unit: { width: '36%' },
  unitText: { flex: 1 },
});
