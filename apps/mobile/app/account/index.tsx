import type { ReactNode } from 'react';
import { AccountScreen } from '../../src/features/account/account-screen';
import { ProfileLoader } from '../../src/features/account/profile-loader';

export default function AccountRoute(): ReactNode {
  return <ProfileLoader screen={AccountScreen} />;
}
