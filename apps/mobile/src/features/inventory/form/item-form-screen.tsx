import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '../../../components/button';
import { ButtonRow } from '../../../components/button-row';
import { RowGroup } from '../../../components/card';
import { StackHeader } from '../../../components/headers';
import { Screen } from '../../../components/screen';
import { SwitchRow } from '../../../components/switch-row';
import { TextButton } from '../../../components/text-button';
import { useDiscardGuard } from '../../../components/use-discard-guard';
import type { Item } from '../../../services/api/types';
import type { IsoDate } from '../../../shared/dates';
import { formatDecimalInput } from '../../../shared/number-format';
import { sizes } from '../../../shared/theme';
import { ScanDateButton } from '../../scanner/scan-date-button';
import { ItemIllustration } from '../item-illustration';
import type { ItemDraft } from '../item-writes';
import { suggestItemDetails } from '../suggest-item-details';
import { useSuggestionContext } from '../use-suggestion-context';
import { AmountFields } from './amount-fields';
import { CategoryRow } from './category-row';
import { DateProposal } from './date-proposal';
import { ExpiryField } from './expiry-field';
import { itemFormSchema, toFormInput } from './item-form-schema';
import { LocationField } from './location-field';
import { NameField, type NameSuggestion } from './name-field';
import { OptionalFields } from './optional-fields';

const USER_INPUT_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface ItemFormScreenProps {
  title: string;
  exit?: 'back' | 'close';
  headerAction?: ReactNode;
  /** Read once. Its values count as set by the user, and the others are suggested from the name. */
  prefill: Partial<ItemDraft>;
  /** The item that the form edits, if it is not a new one. */
  savedItem?: Item;
  /** Disables the discard dialog, for a caller that shows its own confirmation. */
  canLeaveUnsaved?: boolean;
  saveLabel?: string;
  /** A mounted form saves once. Change its `key` to enter another item. */
  onSave: (draft: ItemDraft) => void;
  /** A second submit button. */
  secondaryAction?: { label: string; onSave: (draft: ItemDraft) => void };
  /** Replaces `headerAction` with a Skip button, which asks before it discards any input. */
  onSkip?: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
}

export function ItemFormScreen({
  title,
  exit = 'close',
  headerAction,
  prefill,
  savedItem,
  canLeaveUnsaved = false,
  saveLabel = 'Save',
  onSave,
  secondaryAction,
  onSkip,
  children,
}: ItemFormScreenProps): ReactNode {
  const suggestionContext = useSuggestionContext();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: toFormInput(prefill),
  });
  const { discardDialog, saveOnce, confirmDiscard } = useDiscardGuard(
    formState.isDirty && !canLeaveUnsaved,
  );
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
    setValue('expiry', { date }, USER_INPUT_OPTIONS);
  }

  function selectSuggestion({ name: suggestedName, amount }: NameSuggestion): void {
    setValue('name', suggestedName, USER_INPUT_OPTIONS);
    if (!amount) return;
    setValue('quantity', formatDecimalInput(amount.quantity), USER_INPUT_OPTIONS);
    setValue('unit', amount.unit, USER_INPUT_OPTIONS);
  }

  const skipButton = onSkip && <TextButton label="Skip" onPress={() => confirmDiscard(onSkip)} />;
  const header = <StackHeader title={title} exit={exit} action={skipButton ?? headerAction} />;
  const footer = (
    <ButtonRow>
      {secondaryAction && (
        <Button
          label={secondaryAction.label}
          variant="tonal"
          onPress={() => submitForm(secondaryAction.onSave)}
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
        onSelectSuggestion={selectSuggestion}
      />
      <ExpiryField
        value={details.expiry_date}
        isSuggested={expiry === null}
        onChange={setExpiryDate}
        labelAction={<ScanDateButton onConfirmDate={setExpiryDate} />}
      />
      <LocationField
        value={details.location}
        onChange={(value) => setValue('location', value, USER_INPUT_OPTIONS)}
      />
      {savedItem && (
        <DateProposal
          savedItem={savedItem}
          values={{ ...details, opened }}
          onAccept={setExpiryDate}
        />
      )}
      <AmountFields control={control} />
      <RowGroup>
        <CategoryRow
          categoryId={details.category_id}
          onChange={(value) => setValue('category_id', value, USER_INPUT_OPTIONS)}
        />
        <SwitchRow
          title="Opened"
          value={opened}
          onChange={(value) => setValue('opened', value, USER_INPUT_OPTIONS)}
        />
      </RowGroup>
      <OptionalFields control={control} />
      {discardDialog}
    </Screen>
  );
}
