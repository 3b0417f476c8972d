import { useMemo } from 'react';
import { create } from 'zustand';
import { getErrorMessage } from '../../../services/api/error-messages';
import type { Category } from '../../../services/api/types';
import { showToast } from '../../../services/toast-store';
import { formatCount } from '../../../shared/text';
import { updateCategory } from './category-queries';

export const MAX_REMINDER_DAYS = 30;

/** Unsaved values by category id. They are kept out of the cache, where a refetch would undo them. */
const usePendingDaysStore = create<Record<string, number | undefined>>(() => ({}));

/** Sends one request at a time. The taps made during a request are combined into the next one. */
async function saveReminderDays(category: Category, reminderDays: number): Promise<void> {
  await updateCategory(category, { reminder_days: reminderDays });
  const latestDays = usePendingDaysStore.getState()[category.id] ?? reminderDays;
  if (latestDays !== reminderDays) await saveReminderDays(category, latestDays);
}

/** Shows `reminderDays` on every screen at once. A failed save restores the stored value. */
export function setReminderDays(category: Category, reminderDays: number): void {
  const isSaving = usePendingDaysStore.getState()[category.id] !== undefined;
  usePendingDaysStore.setState({ [category.id]: reminderDays });
  if (isSaving) return;

  saveReminderDays(category, reminderDays)
    .catch((error: unknown) => showToast(`${category.name} not saved. ${getErrorMessage(error)}`))
    .finally(() => usePendingDaysStore.setState({ [category.id]: undefined }));
}

/** Returns `categories` with the reminder days that are still being saved. */
export function usePendingReminderDays(categories: Category[] | undefined): Category[] | undefined {
  const pendingDays = usePendingDaysStore();
  return useMemo(
    () =>
      categories?.map((category) => ({
        ...category,
        reminder_days: pendingDays[category.id] ?? category.reminder_days,
      })),
    [categories, pendingDays],
  );
}

/** Returns "On the day" or "3 days before". */
export function describeReminderDays(reminderDays: number): string {
  return reminderDays === 0 ? 'On the day' : `${formatCount(reminderDays, 'day')} before`;
}
