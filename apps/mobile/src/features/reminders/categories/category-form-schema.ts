import { z } from 'zod';
import type { Category } from '../../../services/api/types';
import { formatNumber, parseDecimal } from '../../../shared/number-format';
import { createRequiredTextSchema } from '../../../shared/text-schemas';
import { MAX_REMINDER_DAYS } from './reminder-days';

const MAX_CATEGORY_NAME_LENGTH = 40;
const MAX_SHELF_DAYS = 3650;
const NEW_CATEGORY = { name: '', reminder_days: 3, default_shelf_days: 7 };

function createDayCountSchema(minDays: number, maxDays: number): z.ZodType<number, string> {
  const message = `Enter a whole number from ${minDays} to ${formatNumber(maxDays)}`;
  return z
    .string()
    .transform(parseDecimal)
    .pipe(z.int(message).min(minDays, message).max(maxDays, message));
}

export const categoryFormSchema = z.object({
  name: createRequiredTextSchema(MAX_CATEGORY_NAME_LENGTH, 'Give it a name'),
  reminder_days: createDayCountSchema(0, MAX_REMINDER_DAYS),
  default_shelf_days: createDayCountSchema(1, MAX_SHELF_DAYS),
});

export type CategoryFormValues = z.input<typeof categoryFormSchema>;
export type CategoryDraft = z.output<typeof categoryFormSchema>;

export function buildCategoryFormValues(category: Category | undefined): CategoryFormValues {
  const { name, reminder_days, default_shelf_days } = category ?? NEW_CATEGORY;
  return {
    name,
    reminder_days: String(reminder_days),
    default_shelf_days: String(default_shelf_days),
  };
}
