import type { TokenStorage } from '../../adapters/token-storage';
import { apiClient } from '../../services/api/client';
import type {
  EmailLinkRequest,
  EmailLinkSessionResponse,
  LoginRequest,
  SignUpRequest,
  TokenResponse,
} from '../../services/api/types';
import { getSession } from '../../services/session-store';
import { requestNewPassword } from './new-password-store';
import { enqueueLogout } from './pending-logouts';
import { startSessionWithProfile } from './session-lifecycle';

export async function signIn(credentials: LoginRequest): Promise<void> {
  const { data } = await apiClient.post<TokenResponse>('/auth/login', credentials);
  await startSessionWithProfile(data.token);
}

export async function signUp(details: SignUpRequest): Promise<void> {
  const { data } = await apiClient.post<TokenResponse>('/auth/signup', details);
  await startSessionWithProfile(data.token);
}

export async function requestEmailLink(linkRequest: EmailLinkRequest): Promise<void> {
  await apiClient.post('/auth/email-link', linkRequest);
}

/** Signs in with `linkToken`. A current session is revoked only once the link has proved valid. */
export async function redeemEmailLink(
  tokenStorage: TokenStorage,
  linkToken: string,
): Promise<void> {
  const previousSession = getSession();
  const { data } = await apiClient.post<EmailLinkSessionResponse>('/auth/email-link/verify', {
    token: linkToken,
  });
  if (data.requires_new_password) requestNewPassword(data.token);
  await startSessionWithProfile(data.token);
  if (previousSession) void enqueueLogout(tokenStorage, previousSession.token);
}
