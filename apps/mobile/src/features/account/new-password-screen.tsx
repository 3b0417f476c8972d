import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../components/button';
import { RowGroup } from '../../components/card';
import { TitleHeader } from '../../components/headers';
import { IconCircle } from '../../components/icon-circle';
import { ListRow } from '../../components/list-row';
import { MascotCard } from '../../components/mascot-card';
import { Screen } from '../../components/screen';
import { Section } from '../../components/section';
import { TextButton } from '../../components/text-button';
import { useFormRequest } from '../../components/use-form-request';
import type { Profile } from '../../services/api/types';
import { showToast } from '../../services/toast-store';
import { newPasswordSchema } from '../auth/credential-schemas';
import { clearNewPasswordRequest } from '../auth/new-password-store';
import { PasswordField } from '../auth/password-field';
import { AccountHouseholdRow } from './account-household-row';
import { resetPassword } from './account-queries';

const formSchema = z.object({ new_password: newPasswordSchema });

/** Follows an email link that reset the password, or that first verified the address. */
export function NewPasswordScreen({ profile }: { profile: Profile }): ReactNode {
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { new_password: '' } });
  const { submitForm, isSubmitting, errorNotice } = useFormRequest(form, async (values) => {
    await resetPassword(profile.id, values.new_password);
    showToast('Password saved');
    clearNewPasswordRequest();
  });

  const header = (
    <TitleHeader
      title="You're in"
      action={<TextButton label="Not now" onPress={clearNewPasswordRequest} />}
    />
  );
  const footer = (
    <>
      {errorNotice}
      <Button label="Save password" isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <MascotCard
        mood="happy"
        tone="brand"
        title="Choose a new password"
        message={
          profile.has_password
            ? 'It replaces your old one and signs out your other devices.'
            : 'To keep this account yours alone, any earlier password has stopped working.'
        }
      />
      <PasswordField
        control={form.control}
        name="new_password"
        label="New password"
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Section title="Your account">
        <RowGroup>
          <ListRow
            title={profile.display_name}
            description={profile.email}
            leading={<IconCircle icon={Mail} />}
          />
          <AccountHouseholdRow profile={profile} />
        </RowGroup>
      </Section>
    </Screen>
  );
}
