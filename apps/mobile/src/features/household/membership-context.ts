import { createContext, use } from 'react';
import type { Category, Household, Profile } from '../../services/api/types';
import type { SyncScope } from '../../services/sync/write-queue';

export interface Membership extends SyncScope {
  profile: Profile;
  household: Household;
  categories: Category[];
  isOwner: boolean;
}

export const MembershipContext = createContext<Membership | null>(null);

/** Returns the signed-in member and their household, which every `(member)` route can rely on. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useMembership was called outside MemberLayout');
  return membership;
}
