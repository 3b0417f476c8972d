import { zodResolver } from '@hookform/resolvers/zod';
import House from 'lucide-react-native/icons/house';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { FormTextField } from '../../components/form-text-field';
import { StackHeader } from '../../components/headers';
import { IconCircle } from '../../components/icon-circle';
import { ListRow } from '../../components/list-row';
import { MascotCard } from '../../components/mascot-card';
import { Screen } from '../../components/screen';
import { useFormRequest } from '../../components/use-form-request';
import type { Profile } from '../../services/api/types';
import type { SyncScope } from '../../services/sync/write-queue';
import { showToast } from '../../services/toast-store';
import { useHouseholdQuery } from '../household/household-queries';
import { deleteAccount } from './account-queries';
import { describeDeletionOutcome } from './deletion-outcome';

const CONFIRMATION_WORD = 'DELETE';
const UNLOADED_HOUSEHOLD_OUTCOME = {
  title: 'Your household may go too',
  description: "If you're its only member, it is deleted with you.",
  isHouseholdDeleted: true,
};

const formSchema = z.object({
  confirmation: z
    .string()
    .refine(
      (text) => text.trim().toUpperCase() === CONFIRMATION_WORD,
      `Type the word ${CONFIRMATION_WORD} first`,
    ),
});

function HouseholdOutcomeRow({ userId, householdId }: SyncScope): ReactNode {
  const household = useHouseholdQuery(householdId).data;
  const { isHouseholdDeleted, ...texts } = household
    ? describeDeletionOutcome(household, userId)
    : UNLOADED_HOUSEHOLD_OUTCOME;
  return (
    <ListRow
      {...texts}
      leading={<IconCircle icon={House} tone={isHouseholdDeleted ? 'red' : 'brand'} />}
    />
  );
}

export function DeleteAccountScreen({ profile }: { profile: Profile }): ReactNode {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { confirmation: '' } });
  const { submitForm, isSubmitting, errorNotice } = useFormRequest(form, async () => {
    await deleteAccount(profile.id);
    showToast('Your account and data have been deleted.');
  });

  const footer = (
    <>
      {errorNotice}
      <Button
        label="Delete my account and data"
        variant="danger"
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title="Delete account" />} footer={footer}>
      <MascotCard
        mood="worried"
        tone="red"
        title="This can't be undone"
        message="We won't be able to bring any of it back."
      />
      <RowGroup>
        <ListRow
          title="Your account is deleted"
          description={`We remove ${profile.email}, with your name, password and settings.`}
          leading={<IconCircle icon={User} tone="red" />}
        />
        {profile.household_id !== null && (
          <HouseholdOutcomeRow userId={profile.id} householdId={profile.household_id} />
        )}
      </RowGroup>
      <FormTextField
        control={form.control}
        name="confirmation"
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}
