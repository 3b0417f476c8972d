import type { ReactNode } from 'react';
import { NewPasswordScreen } from '../src/features/account/new-password-screen';
import { ProfileLoader } from '../src/features/account/profile-loader';

export default function NewPasswordRoute(): ReactNode {
  return <ProfileLoader screen={NewPasswordScreen} />;
}
