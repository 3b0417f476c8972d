import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../../components/chip';
import { showToast } from '../../services/toast-store';
import { sizes } from '../../shared/theme';
import { Illustration } from '../foods/illustration';
import type { StockedFood } from './stocked-foods';

/** The most foods that one search accepts. */
const MAX_SELECTION_SIZE = 6;
const URGENT_CHIP_COUNT = 25;

interface FoodChipsProps {
  stockedFoods: StockedFood[];
  selectedNames: string[];
  onChange: (selectedNames: string[]) => void;
}

export function FoodChips({ stockedFoods, selectedNames, onChange }: FoodChipsProps): ReactNode {
  const visibleFoods = stockedFoods.filter(
    ({ name }, index) => index < URGENT_CHIP_COUNT || selectedNames.includes(name),
  );

  function toggleFood(name: string): void {
    if (selectedNames.includes(name)) {
      onChange(selectedNames.filter((selectedName) => selectedName !== name));
    } else if (selectedNames.length < MAX_SELECTION_SIZE) {
      onChange([...selectedNames, name]);
    } else {
      showToast(`You can choose up to ${MAX_SELECTION_SIZE} foods at a time`);
    }
  }

  return (
    <ChipRow>
      {visibleFoods.map(({ name, food }) => (
        <Chip
          key={name}
          label={name}
          illustration={<Illustration name={food.illustration} size={sizes.illustrationSmall} />}
          isSelected={selectedNames.includes(name)}
          onPress={() => toggleFood(name)}
        />
      ))}
    </ChipRow>
  );
}
