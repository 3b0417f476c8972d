import type { Household, MemberResponse } from '../../services/api/types';

export function getOwnerName({ members, owner_id }: Household): string {
  return members.find(({ id }) => id === owner_id)?.display_name ?? 'the owner';
}

/** Returns every member except `userId`, the longest-standing first. */
export function listOtherMembers({ members }: Household, userId: string): MemberResponse[] {
  return members.filter(({ id }) => id !== userId);
}
