import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { TextButton } from '../../components/text-button';
import type { ShoppingEntry } from '../../services/api/types';
import { findFood } from '../foods/find-food';
import { useMembership } from '../household/membership-context';
import { addToShoppingList } from '../shopping/add-to-shopping-list';
import { useShoppingEntries } from '../shopping/shopping-queries';
import { canSupplyIngredient, type Ingredient } from './ingredients';

function isIngredientListed(ingredient: Ingredient, entries: ShoppingEntry[]): boolean {
  return entries.some(({ name }) => {
    const food = findFood(name);
    return (
      name === ingredient.name || (food !== undefined && canSupplyIngredient(food, ingredient))
    );
  });
}

/** Adds the ingredients that the shopping list lacks, or opens the list once it has them all. */
export function AddMissingButton({ ingredients }: { ingredients: Ingredient[] }): ReactNode {
  const membership = useMembership();
  const entriesToBuy = useShoppingEntries().rows.filter((entry) => !entry.bought);
  const unlistedIngredients = ingredients.filter(
    (ingredient) => !isIngredientListed(ingredient, entriesToBuy),
  );
  const unlistedNames = [...new Set(unlistedIngredients.map(({ name }) => name))];

  if (unlistedNames.length === 0) {
    return (
      <TextButton
        label="On your shopping list"
        icon={ShoppingBasket}
        tone="grey"
        onPress={() => router.navigate('/shopping')}
      />
    );
  }
  return (
    <TextButton
      label={`Add ${unlistedNames.length} missing to shopping list`}
      icon={Plus}
      onPress={() => addToShoppingList(membership, unlistedNames)}
    />
  );
}
