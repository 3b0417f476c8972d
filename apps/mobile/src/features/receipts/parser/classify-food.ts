import type { SeedKey } from '../../../services/api/types';
import { findFood } from '../../foods/find-food';
import { inferSeedKey } from '../../foods/infer-category';
import { isNonFood } from '../../foods/non-food';
import type { DEPARTMENT_HEADINGS } from '../data/row-keywords';

export type Department = keyof typeof DEPARTMENT_HEADINGS;

export function containsProductName(text: string): boolean {
  return isNonFood(text) || findFood(text) !== undefined;
}

/**
 * Returns the seed key of a purchase, or null when it is not food. An unknown name counts as food,
 * as most of a supermarket receipt is.
 */
export function classifyFood(
  expandedText: string,
  { department, isWeighed }: { department: Department; isWeighed: boolean },
): SeedKey | null {
  if (isNonFood(expandedText)) return null;
  if (department === 'frozen' || department === 'drinks') return department;
  const food = findFood(expandedText);
  const seedKey = inferSeedKey(expandedText);
  // A heading takes precedence over a flavour: "strawberry" under DAIRY.
  if (food && food.role !== 'flavour') return seedKey;
  if (department === 'nonFood') return food ? seedKey : null;
  if (isWeighed && food) return seedKey;
  if (department !== 'mixed') return department;
  return isWeighed && seedKey === 'other' ? 'produce' : seedKey;
}
