import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/icon-button';
import { TextField, type TextFieldProps } from '../../../components/text-field';
import type { Unit } from '../../../services/api/types';
import { formatDecimalInput, parseDecimal } from '../../../shared/number-format';
import { MAX_QUANTITY, stepQuantity } from '../quantity';

interface QuantityFieldProps extends Pick<TextFieldProps, 'label' | 'error' | 'ref'> {
  value: string;
  onChangeText: (text: string) => void;
  unit: Unit;
  maxQuantity?: number;
}

export function QuantityField({
  unit,
  maxQuantity = MAX_QUANTITY,
  ...fieldProps
}: QuantityFieldProps): ReactNode {
  const quantity = parseDecimal(fieldProps.value) ?? 0;
  const lowerQuantity = stepQuantity(quantity, unit, -1);
  const higherQuantity = Math.min(stepQuantity(quantity, unit, 1), maxQuantity);
  const setQuantity = (value: number): void => fieldProps.onChangeText(formatDecimalInput(value));

  return (
    <TextField
      {...fieldProps}
      inputMode="decimal"
      returnKeyType="done"
      selectTextOnFocus
      style={styles.input}
      leadingButton={
        <IconButton
          icon={Minus}
          label="Less"
          variant="plain"
          isDisabled={lowerQuantity <= 0}
          onPress={() => setQuantity(lowerQuantity)}
        />
      }
      trailingButton={
        <IconButton
          icon={Plus}
          label="More"
          variant="plain"
          isDisabled={quantity >= maxQuantity}
          onPress={() => setQuantity(higherQuantity)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: 0, textAlign: 'center' },
});
