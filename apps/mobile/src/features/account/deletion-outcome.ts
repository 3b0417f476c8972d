import type { Household } from '../../services/api/types';
import { listOtherMembers } from '../household/members';

interface DeletionOutcome {
  title: string;
  description: string;
  isHouseholdDeleted: boolean;
}

/** Describes what the server does to `household` when the account of `userId` is deleted. */
export function describeDeletionOutcome(household: Household, userId: string): DeletionOutcome {
  const [successor] = listOtherMembers(household, userId);
  if (!successor) {
    return {
      title: `${household.name} is deleted too`,
      description: "You're its only member, so its food, shopping list and history go with you.",
      isHouseholdDeleted: true,
    };
  }

  const ownerChange =
    household.owner_id === userId ? ` ${successor.display_name} becomes the owner.` : '';
  return {
    title: `${household.name} carries on`,
    description: `The food you added stays, without your name.${ownerChange}`,
    isHouseholdDeleted: false,
  };
}
