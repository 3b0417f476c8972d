import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { EmailLinkScreen } from '../src/features/auth/email-link-screen';

export default function EmailLinkRoute(): ReactNode {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  // A second link can arrive while this route is open, and needs a fresh screen.
  return <EmailLinkScreen key={token} linkToken={token} />;
}
