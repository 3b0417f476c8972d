import { useState, type ReactNode } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { Chip } from '../../components/chip';
import { formatShortDate } from '../../shared/date-format';
import { parseIsoDate, toIsoDate, type IsoDate } from '../../shared/dates';
import type { ItemDraft } from '../inventory/item-writes';

interface ExpiryChipProps {
  item: ItemDraft;
  today: IsoDate;
  onChange: (date: IsoDate) => void;
}

export function ExpiryChip({ item, today, onChange }: ExpiryChipProps): ReactNode {
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = item.expiry_date ? formatShortDate(item.expiry_date, today) : 'No date';

  function confirmDate(date: Date): void {
    setIsPickerOpen(false);
    onChange(toIsoDate(date));
  }

  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`${item.name} expires: ${label}`}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={parseIsoDate(item.expiry_date ?? today)}
          onConfirm={confirmDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
