import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Chip, ChipRow } from '../../components/chip';
import { FormTextField } from '../../components/form-text-field';
import { Text } from '../../components/text';
import { TextButton } from '../../components/text-button';
import type { Item } from '../../services/api/types';
import { sizes, spacing, useTheme } from '../../shared/theme';
import { useIsNarrowLayout } from '../../shared/use-is-narrow-layout';
import { FoodIllustration } from '../foods/food-illustration';
import { useMembership } from '../household/membership-context';
import { nameSchema } from '../inventory/form/item-form-schema';
import { suggestNames } from '../inventory/form/suggest-names';
import { useSuggestionContext } from '../inventory/use-suggestion-context';
import { addToShoppingList, addTypedEntry } from './add-to-shopping-list';
import { parseEntryText, type EntryValues } from './entry-text/parse-entry-text';

const addEntrySchema = z.object({
  text: z
    .string()
    .transform(parseEntryText)
    .superRefine(({ name }, context) => {
      const message = nameSchema.safeParse(name).error?.issues[0]?.message;
      if (message) context.addIssue(message);
    }),
});

interface NameChipsProps {
  title?: string;
  names: string[];
  onSelect: (name: string) => void;
}

function NameChips({ title, names, onSelect }: NameChipsProps): ReactNode {
  if (names.length === 0) return null;
  return (
    <ChipRow>
      {title !== undefined && (
        <Text variant="label" color="muted" style={styles.chipsTitle}>
          {title}
        </Text>
      )}
      {names.map((name) => (
        <Chip
          key={name}
          label={name}
          accessibilityLabel={`Add ${name}`}
          illustration={<FoodIllustration name={name} size={sizes.illustrationSmall} />}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipRow>
  );
}

/** The one field for new entries, above chips of what ran out or of what completes the text. */
export function AddEntryForm({ depletedItems }: { depletedItems: Item[] }): ReactNode {
  const { colors } = useTheme();
  const membership = useMembership();
  const isNarrow = useIsNarrowLayout();
  const { earlierItems } = useSuggestionContext();
  const { control, clearErrors, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(addEntrySchema),
    defaultValues: { text: '' },
    // By default "2 kg" would be reported as nameless while "2 kg rice" is being typed.
    reValidateMode: 'onSubmit',
  });
  const text = useWatch({ control, name: 'text' });
  const isBlank = text.trim() === '';
  const typedValues = parseEntryText(text);

  function addEntry(values: EntryValues): void {
    addTypedEntry(membership, values);
    setFocus('text');
    reset();
  }

  function submitText(): void {
    if (isBlank) Keyboard.dismiss();
    else void handleSubmit((form) => addEntry(form.text))();
  }

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="text"
        label="Add to the list"
        isLabelHidden
        placeholder={isNarrow ? 'Add “2 kg rice”' : 'Add something, like “2 kg rice”'}
        icon={<Plus size={sizes.icon} color={colors.onSurfaceVariant} />}
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChange={() => clearErrors()}
        onSubmitEditing={submitText}
        trailingButton={
          !isBlank && (
            <View style={styles.addButton}>
              <TextButton label="Add" onPress={submitText} />
            </View>
          )
        }
      />
      {isBlank && (
        <NameChips
          title="Ran out"
          names={depletedItems.map((item) => item.name)}
          onSelect={(name) => addToShoppingList(membership, [name])}
        />
      )}
      {!isBlank && (
        <NameChips
          names={suggestNames(typedValues.name, earlierItems)}
          onSelect={(name) => addEntry({ ...typedValues, name })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  addButton: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingRight: spacing.sm },
  chipsTitle: { marginRight: spacing.xxs },
});
