import { createRequiredTextSchema } from '../../shared/text-schemas';

const MAX_HOUSEHOLD_NAME_LENGTH = 40;

export const householdNameSchema = createRequiredTextSchema(
  MAX_HOUSEHOLD_NAME_LENGTH,
  'Give your household a name',
);
