import type { ReactNode } from 'react';
import { ProfileLoader } from '../src/features/account/profile-loader';
import { HouseholdSetupScreen } from '../src/features/household/household-setup-screen';

export default function HouseholdSetupRoute(): ReactNode {
  return <ProfileLoader screen={HouseholdSetupScreen} />;
}
