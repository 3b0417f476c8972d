import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { StackHeader } from '../../components/headers';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useAndroidBackButton } from '../../components/use-android-back-button';
import { getErrorMessage } from '../../services/api/error-messages';
import type { EmailLinkRequest } from '../../services/api/types';
import { showToast } from '../../services/toast-store';
import { requestEmailLink } from './auth-queries';

interface CheckEmailScreenProps {
  linkRequest: EmailLinkRequest;
  onBack: () => void;
}

export function CheckEmailScreen({ linkRequest, onBack }: CheckEmailScreenProps): ReactNode {
  const resend = useMutation({
    mutationFn: () => requestEmailLink(linkRequest),
    onSuccess: () => showToast("We've sent it again."),
  });
  useAndroidBackButton(onBack);
  const purpose = linkRequest.reset_password ? 'choose a new password' : 'sign in';

  return (
    <Screen header={<StackHeader onExit={onBack} />}>
      <EmptyState
        mood="searching"
        title="Check your email"
        message={`We've written to ${linkRequest.email}. Open the link on this phone within 15 minutes to ${purpose}.`}
      >
        {resend.isError && <Notice tone="red" message={getErrorMessage(resend.error)} />}
        <Button
          label="Send it again"
          variant="tonal"
          icon={Mail}
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      </EmptyState>
      <Text variant="caption" color="muted" isCentered>
        Nothing after a minute? Try your junk folder.
      </Text>
    </Screen>
  );
}
