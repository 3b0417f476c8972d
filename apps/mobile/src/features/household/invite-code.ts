import { z } from 'zod';
import type { Household } from '../../services/api/types';

const INVITE_CODE_LENGTH = 8;
/** The separators in "k7mq 4tzp" and "K7MQ–4TZP", and invisible characters from a paste. */
const NON_ALPHANUMERIC_PATTERN = /[^a-z0-9]/gi;

/** Returns "K7MQ 4TZP". */
export function formatInviteCode(inviteCode: string): string {
  const middleIndex = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, middleIndex)} ${inviteCode.slice(middleIndex)}`;
}

/** The code follows the last colon, where `extractInviteCode` finds it in a pasted message. */
export function buildInviteMessage({ name, invite_code }: Household): string {
  return `Join ${name} on Crisper, so we all know what's in the fridge. Sign up, tap Join and enter this code: ${formatInviteCode(invite_code)}`;
}

function extractInviteCode(text: string): string {
  const textAfterColon = text.slice(text.lastIndexOf(':') + 1);
  return textAfterColon.replace(NON_ALPHANUMERIC_PATTERN, '').toUpperCase();
}

export const inviteCodeSchema = z
  .string()
  .overwrite(extractInviteCode)
  .length(INVITE_CODE_LENGTH, `Enter the code's ${INVITE_CODE_LENGTH} letters and numbers`);
