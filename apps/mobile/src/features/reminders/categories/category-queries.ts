import { apiClient } from '../../../services/api/client';
import type { Category, CategoryCreate, CategoryUpdate } from '../../../services/api/types';
import { queryClient, queryKeys } from '../../../services/query-client';

function updateCachedCategories(
  householdId: string,
  update: (categories: Category[]) => Category[],
): void {
  const queryKey = queryKeys.household(householdId, 'categories');
  queryClient.setQueryData<Category[]>(queryKey, (categories) => categories && update(categories));
  // Replaces a request in flight, whose response may predate the change.
  void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}

function cacheCategory(category: Category): void {
  updateCachedCategories(category.household_id, (categories) =>
    [...categories.filter(({ id }) => id !== category.id), category].sort(
      (first, second) => first.sort_order - second.sort_order,
    ),
  );
}

export async function createCategory(details: CategoryCreate): Promise<void> {
  cacheCategory((await apiClient.post<Category>('/categories', details)).data);
}

export async function updateCategory(category: Category, changes: CategoryUpdate): Promise<void> {
  cacheCategory((await apiClient.patch<Category>(`/categories/${category.id}`, changes)).data);
}

export async function deleteCategory(category: Category): Promise<void> {
  await apiClient.delete(`/categories/${category.id}`);
  updateCachedCategories(category.household_id, (categories) =>
    categories.filter(({ id }) => id !== category.id),
  );
}
