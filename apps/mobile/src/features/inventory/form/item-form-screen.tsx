import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/button';
import { ButtonRow } from '../../../components/button-row';
import { RowGroup } from '../../../components/card';
import { FormTextField } from '../../../components/form-text-field';
import { Screen } from '../../../components/screen';
import { SwitchRow } from '../../../components/switch-row';
import { useDiscardGuard } from '../../../components/use-discard-guard';
import type { IsoDate } from '../../../shared/dates';
import { sizes } from '../../../shared/theme';
import { useMembership } from '../../household/membership-context';
import { ScanDateButton } from '../../scanner/scan-date-button';
import { ItemIllustration } from '../item-illustration';
import type { ItemDraft } from '../item-writes';
import { suggestItemDetails } from '../suggest-item-details';
import { useSuggestionContext } from '../use-suggestion-context';
import { AmountFields } from './amount-fields';
import { CategoryRow } from './category-row';
import { ExpiryField } from './expiry-field';
import { itemFormSchema, toFormInput, type ItemFormControl } from './item-form-schema';
import { LocationField } from './location-field';
import { NameField } from './name-field';

const AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

interface ItemFormScreenProps {
  header: ReactNode;
  /** Read once. Its values count as set by the user, and the others are suggested from the name. */
  prefill: Partial<ItemDraft>;
  /** Skips the question before discarding, for a caller that asks its own. */
  canLeaveUnsaved?: boolean;
  saveLabel?: string;
  secondaryLabel?: string;
  /** A mounted form saves once. Change its `key` to enter another item. */
  onSave: (draft: ItemDraft) => void;
  onSaveAndAddMore?: (draft: ItemDraft) => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

function OptionalFields({ control }: { control: ItemFormControl }): ReactNode {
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

export function ItemFormScreen({
  header,
  prefill,
  canLeaveUnsaved = false,
  saveLabel = 'Save',
  secondaryLabel = 'Save, add more',
  onSave,
  onSaveAndAddMore,
  children,
}: ItemFormScreenProps): ReactNode {
  const suggestionContext = useSuggestionContext();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: toFormInput(prefill),
  });
  const { discardDialog, saveOnce } = useDiscardGuard(formState.isDirty && !canLeaveUnsaved);
  const [name, category_id, location, expiry, opened] = useWatch({
    control,
    name: ['name', 'category_id', 'location', 'expiry', 'opened'],
  });
  const suggestion = suggestItemDetails({ name, category_id, location, opened }, suggestionContext);
  const details = expiry ? { ...suggestion, expiry_date: expiry.date } : suggestion;

  function submitForm(onValid: (draft: ItemDraft) => void): void {
    void handleSubmit(({ expiry: _expiry, ...values }) => {
      saveOnce(() => onValid({ ...prefill, ...values, ...details }));
    })();
  }

  function setExpiryDate(date: IsoDate | null): void {
    setValue('expiry', { date }, AS_USER_INPUT);
  }

  const footer = (
    <ButtonRow>
      {onSaveAndAddMore && (
        <Button
          label={secondaryLabel}
          variant="tonal"
          onPress={() => submitForm(onSaveAndAddMore)}
        />
      )}
      <Button label={saveLabel} onPress={() => submitForm(onSave)} />
    </ButtonRow>
  );

  return (
    <Screen header={header} footer={footer}>
      {children}
      <NameField
        control={control}
        name={name}
        illustration={
          <ItemIllustration item={{ ...prefill, ...details, name }} size={sizes.icon} />
        }
        earlierItems={suggestionContext.earlierItems}
        onSelectSuggestion={(value) => setValue('name', value, AS_USER_INPUT)}
      />
      <ExpiryField
        value={details.expiry_date}
        isSuggested={expiry === null}
        onChange={setExpiryDate}
        labelAction={<ScanDateButton onDate={setExpiryDate} />}
      />
      <LocationField
        value={details.location}
        onChange={(value) => setValue('location', value, AS_USER_INPUT)}
      />
      <AmountFields control={control} />
      <RowGroup>
        <CategoryRow
          categoryId={details.category_id}
          onChange={(value) => setValue('category_id', value, AS_USER_INPUT)}
        />
        <SwitchRow
          title="Opened"
          value={opened}
          onChange={(value) => setValue('opened', value, AS_USER_INPUT)}
        />
      </RowGroup>
      <OptionalFields control={control} />
      {discardDialog}
    </Screen>
  );
}
