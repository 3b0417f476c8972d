import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { StorageLocation, Unit } from '../../../services/api/types';
import type { IsoDate } from '../../../shared/dates';
import { formatDecimalInput, formatNumber, parseDecimal } from '../../../shared/number-format';
import { roundPrice, roundQuantity } from '../../../shared/rounding';
import { createOptionalTextSchema, createRequiredTextSchema } from '../../../shared/text-schemas';
import type { ItemDraft } from '../item-writes';
import { MAX_QUANTITY } from '../quantity';

export const MAX_NAME_LENGTH = 60;
const MAX_NOTE_LENGTH = 500;
const MAX_PRICE = 99_999;

/** Tabs and line breaks that a paste brings into a one-line field. */
const WHITESPACE_RUN_PATTERN = /\s+/g;

export const nameSchema = z
  .string()
  .overwrite((text) => text.replace(WHITESPACE_RUN_PATTERN, ' '))
  .pipe(createRequiredTextSchema(MAX_NAME_LENGTH, 'Give it a name'));

export function createQuantitySchema(maxQuantity = MAX_QUANTITY): z.ZodType<number, string> {
  return z
    .string()
    .transform(parseDecimal)
    .pipe(
      z
        .number(`Enter a number, like 2 or ${formatNumber(1.5)}`)
        .overwrite(roundQuantity)
        .positive('Enter more than 0')
        .max(maxQuantity, `Enter ${formatNumber(maxQuantity)} or less`),
    );
}

const priceSchema = z
  .string()
  .trim()
  .refine(
    (text) => text === '' || parseDecimal(text) !== null,
    `Enter just the amount, like ${formatNumber(2.49)}`,
  )
  .transform(parseDecimal)
  .pipe(
    z
      .number()
      .overwrite(roundPrice)
      .max(MAX_PRICE, `Enter ${formatNumber(MAX_PRICE)} or less`)
      .nullable(),
  );

/** `category_id`, `location` and `expiry` follow the suggestion while they are null. */
export const itemFormSchema = z.object({
  name: nameSchema,
  category_id: z.string().nullable(),
  location: z.custom<StorageLocation | null>(),
  expiry: z.custom<{ date: IsoDate | null } | null>(),
  quantity: createQuantitySchema(),
  unit: z.custom<Unit>(),
  opened: z.boolean(),
  brand: createOptionalTextSchema(MAX_NAME_LENGTH),
  price: priceSchema,
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

type ItemFormInput = z.input<typeof itemFormSchema>;
type ItemFormOutput = z.output<typeof itemFormSchema>;
export type ItemFormControl = Control<ItemFormInput, unknown, ItemFormOutput>;

export function toFormInput(prefill: Partial<ItemDraft>): ItemFormInput {
  return {
    name: prefill.name ?? '',
    category_id: prefill.category_id ?? null,
    location: prefill.location ?? null,
    expiry: prefill.expiry_date === undefined ? null : { date: prefill.expiry_date },
    quantity: formatDecimalInput(prefill.quantity ?? 1),
    unit: prefill.unit ?? 'pcs',
    opened: prefill.opened ?? false,
    brand: prefill.brand ?? '',
    price: typeof prefill.price === 'number' ? formatDecimalInput(prefill.price) : '',
    note: prefill.note ?? '',
  };
}
