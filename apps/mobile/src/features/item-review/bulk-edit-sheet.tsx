import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { Chip, ChipRow } from '../../components/chip';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { Text } from '../../components/text';
import { formatCount } from '../../shared/text';
import { useMembership } from '../household/membership-context';
import { CategoryChip } from '../inventory/category-chip';
import { ExpiryField } from '../inventory/form/expiry-field';
import { LOCATION_OPTIONS } from '../inventory/locations';
import type { ItemDetails } from '../inventory/suggest-item-details';

interface BulkEditSheetProps {
  rowCount: number;
  onApply: (changes: Partial<ItemDetails>) => void;
  onClose: () => void;
}

export function BulkEditSheet({ rowCount, onApply, onClose }: BulkEditSheetProps): ReactNode {
  const { categories } = useMembership();
  const [changes, setChanges] = useState<Partial<ItemDetails>>({});

  return (
    <Sheet title={`Edit ${formatCount(rowCount, 'item')}`} onClose={onClose}>
      <Text color="muted">Only what you choose here changes.</Text>
      <Section title="Kept in">
        <ChipRow>
          {LOCATION_OPTIONS.map(({ value, label, icon }) => (
            <Chip
              key={value}
              label={label}
              icon={icon}
              isSelected={changes.location === value}
              onPress={() => setChanges({ ...changes, location: value })}
            />
          ))}
        </ChipRow>
      </Section>
      <Section title="Category">
        <ChipRow>
          {categories.map((category) => (
            <CategoryChip
              key={category.id}
              category={category}
              isSelected={changes.category_id === category.id}
              onPress={() => setChanges({ ...changes, category_id: category.id })}
            />
          ))}
        </ChipRow>
      </Section>
      <ExpiryField
        value={changes.expiry_date ?? null}
        isSuggested={changes.expiry_date === undefined}
        onChange={(date) => setChanges({ ...changes, expiry_date: date })}
      />
      <Button
        label="Apply"
        isDisabled={Object.keys(changes).length === 0}
        onPress={() => {
          onClose();
          onApply(changes);
        }}
      />
    </Sheet>
  );
}
