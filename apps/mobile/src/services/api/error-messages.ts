import { getErrorCode } from './api-error';

const UNKNOWN_ERROR_MESSAGE = 'Something went wrong. Please try again.';

const MESSAGES_BY_CODE: Record<string, string> = {
  network_error: "We couldn't reach Crisper. Check your connection and try again.",
  timeout: 'That took too long. Check your connection and try again.',
  rate_limited: 'Too many tries. Wait a little, then try again.',
  validation_failed: "Some of the details don't look right. Please check them.",
  payload_too_large: "That's too big to save.",
  unauthenticated: 'Please sign in again.',
  invalid_credentials: "That email and password don't match.",
  email_taken: "There's already an account with that email.",
  email_link_invalid: 'That link has expired or has already been used.',
  mail_unavailable: "We couldn't send the email. Please try again in a moment.",
  current_password_incorrect: "That isn't your current password.",
  household_required: "You're no longer in this household.",
  owner_required: 'Only the owner of the household can do that.',
  invite_code_not_found: 'Invite code not found',
  already_in_household: "You're already in a household.",
  ownership_transfer_required: 'Make someone else the owner before you leave.',
  member_not_found: "They're no longer in this household.",
  member_limit_reached: 'That household is full: it has 20 members.',
  category_not_found: 'That category has been deleted.',
  category_name_taken: "There's already a category with that name.",
  category_protected: "That category can't be deleted.",
  category_limit_reached: 'A household can have up to 50 categories.',
  item_not_found: 'Someone has already removed it.',
  item_limit_reached: 'A household can track up to 2,500 items.',
  shopping_entry_not_found: 'Someone has already taken it off the list.',
  shopping_limit_reached: 'The shopping list holds up to 1,000 entries.',
};

/** Returns the user's words for a failed request. */
export function getErrorMessage(error: unknown): string {
  return MESSAGES_BY_CODE[getErrorCode(error) ?? ''] ?? UNKNOWN_ERROR_MESSAGE;
}
