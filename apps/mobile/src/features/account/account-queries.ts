import { ApiError } from '../../services/api/api-error';
import { apiClient } from '../../services/api/client';
import type { PasswordUpdate } from '../../services/api/types';
import { updateCachedProfile } from '../auth/profile-queries';
import { discardSession } from '../auth/session-lifecycle';

/** The server keeps this session and revokes the user's others. */
export async function savePassword(userId: string, update: PasswordUpdate): Promise<void> {
  await apiClient.put('/account/password', update);
  await updateCachedProfile(userId, { has_password: true });
}

/** Saves a password without the current one, which the server allows for 15 minutes after a link. */
export async function resetPassword(userId: string, newPassword: string): Promise<void> {
  try {
    await savePassword(userId, { new_password: newPassword });
  } catch (error) {
    if (error instanceof ApiError && error.code === 'current_password_incorrect') {
      throw new ApiError('email_link_invalid', error.status, 'The password reset window has ended');
    }
    throw error;
  }
}

export async function deleteAccount(userId: string): Promise<void> {
  await apiClient.delete('/account');
  discardSession(userId);
}
