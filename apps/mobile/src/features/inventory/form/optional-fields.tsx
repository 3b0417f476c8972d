import type { ReactNode } from 'react';
import { FormTextField } from '../../../components/form-text-field';
import { useMembership } from '../../household/membership-context';
import type { ItemFormControl } from './item-form-schema';

export function OptionalFields({ control }: { control: ItemFormControl }): ReactNode {
  const { currency } = useMembership().household;
  return (
    <>
      <FormTextField control={control} name="note" label="Note" placeholder="Optional" multiline />
      <FormTextField
        control={control}
        name="brand"
        label="Brand"
        placeholder="Optional"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTextField
        control={control}
        name="price"
        label={`Price (${currency})`}
        placeholder="Optional"
        inputMode="decimal"
        returnKeyType="done"
      />
    </>
  );
}
