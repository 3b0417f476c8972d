import type { ReactNode } from 'react';
import { Text } from '../../components/text';
import { TextButton } from '../../components/text-button';

interface ForgotPasswordButtonProps {
  isSending: boolean;
  onPress: () => void;
}

export function ForgotPasswordButton({ isSending, onPress }: ForgotPasswordButtonProps): ReactNode {
  if (!isSending) return <TextButton label="Forgot it?" onPress={onPress} />;
  return (
    <Text variant="label" color="muted">
      Sending a link…
    </Text>
  );
}
