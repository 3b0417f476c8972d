import { getCalendars } from 'expo-localization';
import { z } from 'zod';
import type { EmailLinkRequest } from '../../services/api/types';
import { requestEmailLink, signIn, signUp } from './auth-queries';
import {
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
} from './credential-schemas';

/** The buttons share one form. Each sets `action`, which selects the fields to validate. */
export const signInFormSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('signIn'), email: emailSchema, password: currentPasswordSchema }),
  z.object({
    action: z.literal('signUp'),
    display_name: displayNameSchema,
    email: emailSchema,
    password: newPasswordSchema,
  }),
  z.object({ action: z.literal('sendSignInLink'), email: emailSchema }),
  z.object({
    action: z.literal('sendSignUpLink'),
    display_name: displayNameSchema,
    email: emailSchema,
  }),
  z.object({ action: z.literal('sendResetLink'), email: emailSchema }),
]);

export type SignInValues = z.output<typeof signInFormSchema>;

function getDeviceTimeZone(): string {
  const { timeZone } = getCalendars()[0];
  // A device can report an offset such as "GMT+1", and the server accepts only IANA names.
  return timeZone?.includes('/') ? timeZone : 'UTC';
}

/** Sends the request of `values.action`. Returns the link request, or null after signing in. */
export async function submitSignInForm(values: SignInValues): Promise<EmailLinkRequest | null> {
  const { email } = values;
  const timezone = getDeviceTimeZone();
  if (values.action === 'signIn') {
    await signIn({ email, password: values.password });
    return null;
  }
  if (values.action === 'signUp') {
    await signUp({ email, password: values.password, display_name: values.display_name, timezone });
    return null;
  }

  const linkRequest =
    values.action === 'sendSignUpLink'
      ? { email, display_name: values.display_name, timezone }
      : { email, reset_password: values.action === 'sendResetLink' };
  await requestEmailLink(linkRequest);
  return linkRequest;
}
