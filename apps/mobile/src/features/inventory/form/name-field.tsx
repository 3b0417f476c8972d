import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/chip';
import { FormTextField } from '../../../components/form-text-field';
import type { Item } from '../../../services/api/types';
import { spacing } from '../../../shared/theme';
import { parseAmount, toItemQuantity } from '../../shopping/entry-text/amount';
import { parseEntryText } from '../../shopping/entry-text/parse-entry-text';
import { formatQuantity } from '../quantity';
import type { ItemFormControl } from './item-form-schema';
import { suggestNames } from './suggest-names';

export interface NameSuggestion {
  name: string;
  /** The amount that was typed with the name, as in "6 eggs". */
  amount: Pick<Item, 'quantity' | 'unit'> | null;
}

interface NameFieldProps {
  control: ItemFormControl;
  name: string;
  illustration: ReactNode;
  earlierItems: readonly Item[];
  onSelectSuggestion: (suggestion: NameSuggestion) => void;
}

export function NameField({
  control,
  name,
  illustration,
  earlierItems,
  onSelectSuggestion,
}: NameFieldProps): ReactNode {
  const typedEntry = parseEntryText(name);
  const typedAmount = parseAmount(typedEntry.quantity ?? '');
  const amount = typedAmount && toItemQuantity(typedAmount);
  const amountSuffix = amount ? `, ${formatQuantity(amount.quantity, amount.unit)}` : '';
  const suggestedNames = suggestNames(typedEntry.name, earlierItems);

  return (
    <View style={styles.field}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="What is it?"
        icon={illustration}
        autoFocus={name === ''}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      {suggestedNames.length > 0 && (
        <ChipRow>
          {suggestedNames.map((suggestedName) => (
            <Chip
              key={suggestedName}
              label={suggestedName + amountSuffix}
              isSelected={suggestedName === name}
              onPress={() => {
                onSelectSuggestion({ name: suggestedName, amount });
                Keyboard.dismiss();
              }}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
