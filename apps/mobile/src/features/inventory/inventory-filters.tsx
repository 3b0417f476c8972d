import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../components/chip';
import { SegmentedControl, type Segment } from '../../components/segmented-control';
import type { StorageLocation } from '../../services/api/types';
import { toggleValue } from '../../shared/arrays';
import { capitalizeText } from '../../shared/text';
import { useMembership } from '../household/membership-context';
import { CategoryChip } from './category-chip';
import { setFilter, useFilterStore } from './filter-store';
import { LOCATION_OPTIONS } from './locations';

const LOCATION_SEGMENTS: Segment<StorageLocation | null>[] = [
  { value: null, label: 'All' },
  ...LOCATION_OPTIONS.map(({ value, label }) => ({ value, label })),
];

export function InventoryFilters(): ReactNode {
  const { categories } = useMembership();
  const { location, categoryIds, sortOrder } = useFilterStore();
  const otherSortOrder = sortOrder === 'expiry' ? 'category' : 'expiry';

  return (
    <>
      <SegmentedControl
        label="Location"
        segments={LOCATION_SEGMENTS}
        value={location}
        onChange={(value) => setFilter({ location: value })}
      />
      <ChipRow>
        <Chip
          label={capitalizeText(sortOrder)}
          accessibilityLabel={`Sorted by ${sortOrder}. Sort by ${otherSortOrder}`}
          icon={ArrowUpDown}
          onPress={() => setFilter({ sortOrder: otherSortOrder })}
        />
        {categories.map((category) => (
          <CategoryChip
            key={category.id}
            category={category}
            isSelected={categoryIds.includes(category.id)}
            onPress={() => setFilter({ categoryIds: toggleValue(categoryIds, category.id) })}
          />
        ))}
      </ChipRow>
    </>
  );
}
