import { z } from 'zod';

const MAX_DISPLAY_NAME_LENGTH = 40;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
/** "sam@example.com" or "zoë@bücher.de". Zod's default pattern refuses the second. */
const EMAIL_ADDRESS = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;

export const NEW_PASSWORD_HINT = `${MIN_PASSWORD_LENGTH}+ characters`;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email')
  .regex(EMAIL_ADDRESS, 'Enter an email like name@example.com');

export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter your name')
  .max(MAX_DISPLAY_NAME_LENGTH, `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer`);

const passwordSchema = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);

export const currentPasswordSchema = passwordSchema.min(1, 'Enter your password');

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);
