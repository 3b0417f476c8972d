import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormTextField, type FormTextFieldProps } from '../../../components/form-text-field';
import { Text } from '../../../components/text';
import { Tile } from '../../../components/tile';
import type { Category } from '../../../services/api/types';
import { radius, sizes, spacing } from '../../../shared/theme';
import { FoodIllustration } from '../../foods/food-illustration';
import { CategoryIllustration } from '../../inventory/category-illustration';
import type { CategoryDraft, CategoryFormValues } from './category-form-schema';

interface DayCountFieldProps extends FormTextFieldProps<CategoryFormValues, CategoryDraft> {
  hint: string;
}

function DayCountField({ hint, ...fieldProps }: DayCountFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <FormTextField {...fieldProps} inputMode="numeric" returnKeyType="done" selectTextOnFocus />
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    </View>
  );
}

interface CategoryFieldsProps {
  control: Control<CategoryFormValues, unknown, CategoryDraft>;
  /** Undefined for a new category. */
  category: Category | undefined;
}

export function CategoryFields({ control, category }: CategoryFieldsProps): ReactNode {
  const name = useWatch({ control, name: 'name' });
  return (
    <>
      <View style={styles.illustration}>
        <Tile tone="brand" size={sizes.tileLarge} borderRadius={radius.card}>
          {category ? (
            <CategoryIllustration category={{ ...category, name }} size={sizes.illustrationLarge} />
          ) : (
            <FoodIllustration name={name} size={sizes.illustrationLarge} />
          )}
        </Tile>
      </View>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Snacks"
        autoFocus={!category}
        autoComplete="off"
        returnKeyType="done"
      />
      <DayCountField
        control={control}
        name="reminder_days"
        label="Days of warning"
        hint="Its food turns orange this many days before the date."
      />
      <DayCountField
        control={control}
        name="default_shelf_days"
        label="Days it usually keeps"
        hint="We suggest a date from this when we don't know the food."
      />
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  field: { gap: spacing.xs },
});
