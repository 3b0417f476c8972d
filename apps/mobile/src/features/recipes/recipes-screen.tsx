import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { TabHeader } from '../../components/headers';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import type { Item } from '../../services/api/types';
import { useIsOnline } from '../../services/connection';
import { useToday } from '../../shared/use-today';
import { useItems } from '../inventory/item-queries';
import { isExpired } from '../inventory/urgency';
import { FoodChips } from './food-chips';
import { resolveSelection, type SelectionParams } from './food-selection';
import { NoFoodPlaceholder, SearchPlaceholder } from './placeholders';
import { rankRecipes } from './rank-recipes';
import { RecipeList } from './recipe-list';
import { useRecipesQuery } from './recipe-queries';

/** The selection is a route parameter, so that a link to this tab replaces an earlier choice. */
function changeSelection(names: string[] | undefined): void {
  router.setParams(names ? { foods: names.join(',') } : { foods: undefined, itemId: undefined });
}

function UnusableItemNotice({ item }: { item: Item }): ReactNode {
  const reason = isExpired(item, useToday())
    ? `${item.name} is past its date`
    : `We have no recipes for ${item.name}`;
  return <Notice tone="grey" message={`${reason}, so these use your other food.`} />;
}

export function RecipesScreen({ itemId, foods }: SelectionParams): ReactNode {
  const { rows: items } = useItems();
  const today = useToday();
  const isOnline = useIsOnline();
  const { stockedFoods, selectedFoods, isDefault, unusableItem } = useMemo(
    () => resolveSelection(items, today, { itemId, foods }),
    [items, today, itemId, foods],
  );
  const selectedNames = selectedFoods.map(({ name }) => name);
  const search = useRecipesQuery(selectedNames);
  const suggestions = useMemo(
    () => rankRecipes(search.data ?? [], stockedFoods, selectedFoods),
    [search.data, stockedFoods, selectedFoods],
  );
  const hasFood = stockedFoods.length > 0;

  const header = (
    <>
      <TabHeader
        title="Recipes"
        subtitle={isDefault ? 'Starting with what expires first' : 'With the food you choose'}
      />
      {hasFood && (
        <FoodChips
          key={itemId}
          stockedFoods={stockedFoods}
          selectedNames={selectedNames}
          onChange={changeSelection}
        />
      )}
      {hasFood && unusableItem && <UnusableItemNotice item={unusableItem} />}
    </>
  );
  const placeholder = hasFood ? (
    <SearchPlaceholder
      search={search}
      selectedNames={selectedNames}
      onChangeSelection={changeSelection}
    />
  ) : (
    <NoFoodPlaceholder />
  );

  return (
    <Screen layout="fill" header={header}>
      {/* The key returns a new selection to the top of the list. */}
      <RecipeList
        key={foods ?? itemId}
        suggestions={isOnline ? suggestions : []}
        placeholder={placeholder}
      />
    </Screen>
  );
}
