import { z } from 'zod';
import { createRequiredTextSchema, describeMaxLength } from '../../shared/text-schemas';

const MAX_DISPLAY_NAME_LENGTH = 40;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
/** "sam@example.com" or "zoë@bücher.de". Zod's default pattern refuses the second. */
const EMAIL_ADDRESS_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;

export const NEW_PASSWORD_HINT = `${MIN_PASSWORD_LENGTH}+ characters`;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email')
  .regex(EMAIL_ADDRESS_PATTERN, 'Enter an email like name@example.com');

export const displayNameSchema = createRequiredTextSchema(
  MAX_DISPLAY_NAME_LENGTH,
  'Enter your name',
);

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, describeMaxLength(MAX_PASSWORD_LENGTH));

export const currentPasswordSchema = passwordSchema.min(1, 'Enter your password');

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);
