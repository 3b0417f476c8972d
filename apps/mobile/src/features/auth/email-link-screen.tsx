import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useAdapters } from '../../adapters/adapters-context';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ErrorState } from '../../components/error-state';
import { StackHeader } from '../../components/headers';
import { Screen } from '../../components/screen';
import { getErrorCode } from '../../services/api/api-error';
import { useSession } from '../../services/session-store';
import { redeemEmailLink } from './auth-queries';
import { useNavigateHome } from './home-route';
import { useProfileQuery } from './profile-queries';

/** A link that lost its token fails validation. Retrying helps with neither code. */
const INVALID_LINK_CODES = ['email_link_invalid', 'validation_failed'];

/** Only redeeming a link reveals its account, so a signed-in user is asked first. */
function SignedInPrompt({ onRedeem }: { onRedeem: () => void }): ReactNode {
  const navigateHome = useNavigateHome();
  const email = useProfileQuery().data?.email ?? 'an account';
  return (
    <EmptyState
      mood="searching"
      title="You're already signed in"
      message={`This phone is using ${email}. If the link was sent to a different address, it will switch you to that account.`}
    >
      <Button label="Use this link" onPress={onRedeem} />
      <Button label="Stay signed in" variant="tonal" onPress={navigateHome} />
    </EmptyState>
  );
}

function LinkProgress(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <EmptyState mood="happy" title="Signing you in" message="This only takes a moment.">
      {!isMotionReduced && <ActivityIndicator aria-label="Loading" />}
    </EmptyState>
  );
}

function LinkFailure({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const navigateHome = useNavigateHome();
  const session = useSession();
  if (!INVALID_LINK_CODES.includes(getErrorCode(error) ?? '')) {
    return <ErrorState title="We couldn't open your link" error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      mood="worried"
      title="This link has gone off"
      message="A link works once, for 15 minutes. You can always ask for a fresh one."
    >
      <Button label={session ? 'Back to Crisper' : 'Back to sign in'} onPress={navigateHome} />
    </EmptyState>
  );
}

export function EmailLinkScreen({ linkToken }: { linkToken: string }): ReactNode {
  const { tokenStorage } = useAdapters();
  const isSignedIn = useSession() !== null;
  const navigateHome = useNavigateHome();
  const {
    mutate: redeemLink,
    status,
    error,
  } = useMutation({
    mutationFn: () => redeemEmailLink(tokenStorage, linkToken),
  });

  useEffect(() => {
    if (status === 'idle' && !isSignedIn) redeemLink();
  }, [status, isSignedIn, redeemLink]);

  useEffect(() => {
    if (status === 'success') navigateHome();
  }, [status, navigateHome]);

  function renderContent(): ReactNode {
    if (error) return <LinkFailure error={error} onRetry={redeemLink} />;
    if (status === 'idle' && isSignedIn) return <SignedInPrompt onRedeem={redeemLink} />;
    return <LinkProgress />;
  }

  return (
    <Screen header={<StackHeader exit="close" onExit={navigateHome} />}>{renderContent()}</Screen>
  );
}
