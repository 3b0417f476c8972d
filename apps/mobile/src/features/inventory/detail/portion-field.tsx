import { useState, type ReactNode } from 'react';
import { Chip, ChipRow } from '../../../components/chip';
import type { Item } from '../../../services/api/types';
import { formatDecimalInput } from '../../../shared/number-format';
import { createQuantitySchema } from '../form/item-form-schema';
import { QuantityField } from '../form/quantity-field';
import { formatQuantity } from '../quantity';
import { getHalfQuantity, hasMultiplePieces } from './portions';

interface PortionFieldProps {
  item: Item;
  initialQuantity: number;
  /** Receives undefined while the text is not a valid quantity. */
  onChange: (quantity: number | undefined) => void;
}

export function PortionField({ item, initialQuantity, onChange }: PortionFieldProps): ReactNode {
  const [text, setText] = useState(formatDecimalInput(initialQuantity));
  const schema = createQuantitySchema(item.quantity);
  const result = schema.safeParse(text);
  const isPair = hasMultiplePieces(item) && item.quantity === 2;

  function changeText(nextText: string): void {
    setText(nextText);
    onChange(schema.safeParse(nextText).data);
  }

  function renderChip(label: string, quantity: number): ReactNode {
    return (
      <Chip
        label={label}
        isSelected={result.data === quantity}
        onPress={() => changeText(formatDecimalInput(quantity))}
      />
    );
  }

  return (
    <>
      <QuantityField
        label={`How much? You have ${formatQuantity(item.quantity, item.unit)}`}
        unit={item.unit}
        maxQuantity={item.quantity}
        value={text}
        onChangeText={changeText}
        error={result.error?.issues[0]?.message}
      />
      <ChipRow>
        {hasMultiplePieces(item) && renderChip('One', 1)}
        {!isPair && renderChip('Half', getHalfQuantity(item))}
        {renderChip('All', item.quantity)}
      </ChipRow>
    </>
  );
}
