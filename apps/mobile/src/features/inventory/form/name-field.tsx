import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../../components/chip';
import { FormTextField } from '../../../components/form-text-field';
import type { Item } from '../../../services/api/types';
import { spacing } from '../../../shared/theme';
import type { ItemFormControl } from './item-form-schema';
import { suggestNames } from './suggest-names';

interface NameFieldProps {
  control: ItemFormControl;
  name: string;
  illustration: ReactNode;
  earlierItems: readonly Item[];
  onSelectSuggestion: (name: string) => void;
}

export function NameField({
  control,
  name,
  illustration,
  earlierItems,
  onSelectSuggestion,
}: NameFieldProps): ReactNode {
  const suggestedNames = suggestNames(name, earlierItems);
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
              label={suggestedName}
              isSelected={suggestedName === name}
              onPress={() => {
                onSelectSuggestion(suggestedName);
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
