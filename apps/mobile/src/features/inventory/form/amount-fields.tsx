import type { ReactNode } from 'react';
import { Controller, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SelectField } from '../../../components/select-field';
import { capitalizeText } from '../../../shared/text';
import { spacing } from '../../../shared/theme';
import { useIsNarrowLayout } from '../../../shared/use-is-narrow-layout';
import { UNITS } from '../quantity';
import type { ItemFormControl } from './item-form-schema';
import { QuantityField } from './quantity-field';

const UNIT_OPTIONS = Object.values(UNITS).map(({ value, symbol, singularName }) => ({
  value,
  label: `${capitalizeText(singularName)}s (${symbol})`,
}));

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
        <SelectField
          label="Unit"
          options={UNIT_OPTIONS}
          value={unit}
          valueText={UNITS[unit].symbol}
          onChange={setUnit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  quantity: { flex: 1 },
  unit: { width: '36%' },
});
