import type { ReactNode } from 'react';
import { RowGroup } from './card';
import { CheckRow } from './check-row';
import { Sheet } from './sheet';

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; leading?: ReactNode }[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A sheet that closes when one of its options is chosen. */
export function OptionSheet<Value extends string>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(({ value, label, leading }) => (
          <CheckRow
            key={value}
            role="radio"
            title={label}
            leading={leading}
            isChecked={value === selectedValue}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
