import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/button';
import { ButtonRow } from '../../components/button-row';
import { FormTextField } from '../../components/form-text-field';
import { Sheet } from '../../components/sheet';
import type { ShoppingEntry } from '../../services/api/types';
import { pickChangedFields } from '../../shared/objects';
import { createOptionalTextSchema } from '../../shared/text-schemas';
import { useMembership } from '../household/membership-context';
import { nameSchema } from '../inventory/form/item-form-schema';
import { describeAlreadyListed } from './add-to-shopping-list';
import type { EntryValues } from './entry-text/parse-entry-text';
import { findByName } from './name-key';
import { deleteShoppingEntries, updateShoppingEntry } from './shopping-writes';

const MAX_QUANTITY_LENGTH = 20;

const entrySchema = z.object({
  name: nameSchema,
  quantity: createOptionalTextSchema(MAX_QUANTITY_LENGTH),
});

interface EditEntrySheetProps {
  /** The entry as it was when the sheet opened, so that saving reverts no other member's change. */
  initialEntry: ShoppingEntry;
  entries: readonly ShoppingEntry[];
  onClose: () => void;
}

export function EditEntrySheet({ initialEntry, entries, onClose }: EditEntrySheetProps): ReactNode {
  const membership = useMembership();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(entrySchema),
    defaultValues: { name: initialEntry.name, quantity: initialEntry.quantity ?? '' },
  });
  const entry = entries.find(({ id }) => id === initialEntry.id) ?? initialEntry;

  function saveEntry(values: EntryValues): void {
    const changes = pickChangedFields(initialEntry, values);
    const otherEntries = entries.filter(({ id }) => id !== entry.id);
    const duplicateEntry = changes.name && findByName(otherEntries, values);
    if (duplicateEntry) {
      setError('name', { message: describeAlreadyListed([duplicateEntry.name]) });
      return;
    }
    onClose();
    updateShoppingEntry(membership, entry, changes);
  }

  function deleteEntry(): void {
    onClose();
    deleteShoppingEntries(membership, [entry]);
  }

  const submitForm = (): void => void handleSubmit(saveEntry)();

  return (
    <Sheet title="Edit entry" hasUnsavedInput={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoComplete="off"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('quantity')}
      />
      <FormTextField
        control={control}
        name="quantity"
        label="Quantity"
        placeholder="Like 2 or 500 g"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <ButtonRow>
        <Button label="Delete" icon={Trash} variant="danger" onPress={deleteEntry} />
        <Button label="Save" onPress={submitForm} />
      </ButtonRow>
    </Sheet>
  );
}
