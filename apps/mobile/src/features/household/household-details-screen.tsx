import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from 'expo-router';
import Coins from 'lucide-react-native/icons/coins';
import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { FormTextField } from '../../components/form-text-field';
import { StackHeader } from '../../components/headers';
import { IconCircle } from '../../components/icon-circle';
import { ListRow } from '../../components/list-row';
import { navigateBack } from '../../components/navigate-back';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useFormRequest } from '../../components/use-form-request';
import { showToast } from '../../services/toast-store';
import { describeCurrency } from './currencies';
import { CurrencyField } from './currency-field';
import { householdNameSchema } from './household-name';
import { updateHousehold } from './household-queries';
import { getOwnerName } from './members';
import { useMembership } from './membership-context';

const detailsSchema = z.object({ name: householdNameSchema, currency: z.string() });

function EditableDetails(): ReactNode {
  const { name, currency } = useMembership().household;
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(detailsSchema), defaultValues: { name, currency } });
  const { discardDialog, saveOnce } = useDiscardGuard(form.formState.isDirty);
  const { submitForm, isSubmitting, errorNotice } = useFormRequest(form, async (changes) => {
    await updateHousehold(changes);
    showToast('Household saved');
    if (navigation.isFocused()) saveOnce(navigateBack);
  });

  const footer = (
    <>
      {errorNotice}
      <Button label="Save" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<StackHeader title="Edit household" />} footer={footer}>
      <FormTextField
        control={form.control}
        name="name"
        label="Household name"
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <Controller
        control={form.control}
        name="currency"
        render={({ field }) => <CurrencyField currency={field.value} onChange={field.onChange} />}
      />
      {discardDialog}
    </Screen>
  );
}

function ReadOnlyDetails(): ReactNode {
  const { household } = useMembership();
  return (
    <Screen header={<StackHeader title="Household details" />}>
      <RowGroup>
        <ListRow title="Name" value={household.name} leading={<IconCircle icon={House} />} />
        <ListRow
          title="Currency"
          value={describeCurrency(household.currency)}
          leading={<IconCircle icon={Coins} />}
        />
      </RowGroup>
      <Notice
        tone="grey"
        icon={Lock}
        message={`Only ${getOwnerName(household)} can change these.`}
      />
    </Screen>
  );
}

export function HouseholdDetailsScreen(): ReactNode {
  return useMembership().isOwner ? <EditableDetails /> : <ReadOnlyDetails />;
}
