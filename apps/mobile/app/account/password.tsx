import type { ReactNode } from 'react';
import { ChangePasswordScreen } from '../../src/features/account/change-password-screen';
import { ProfileLoader } from '../../src/features/account/profile-loader';

export default function ChangePasswordRoute(): ReactNode {
  return <ProfileLoader screen={ChangePasswordScreen} />;
}
