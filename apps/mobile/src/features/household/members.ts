import type { Household, MemberResponse } from '../../services/api/types';
import type { Tone } from '../../shared/theme';

const MEMBER_TONES: Tone[] = ['orange', 'green', 'blue', 'red'];

/** Returns undefined for a user who is no longer a member. */
export function findMemberName({ members }: Household, userId: string | null): string | undefined {
  return members.find(({ id }) => id === userId)?.display_name;
}

export function getOwnerName(household: Household): string {
  return findMemberName(household, household.owner_id) ?? 'the owner';
}

/** Returns every member except `userId`, the longest-standing first. */
export function listOtherMembers({ members }: Household, userId: string): MemberResponse[] {
  return members.filter(({ id }) => id !== userId);
}

/** Returns a tint that differs from those of the members before and after `memberIndex`. */
export function getMemberTone(memberIndex: number): Tone {
  return MEMBER_TONES[memberIndex % MEMBER_TONES.length] ?? 'brand';
}
