import { z } from 'zod';

export function describeMaxLength(maxLength: number): string {
  return `Use ${maxLength} characters or fewer`;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, describeMaxLength(maxLength));
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** Blank text parses to null. */
export function createOptionalTextSchema(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null);
}
