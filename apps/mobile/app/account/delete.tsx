import type { ReactNode } from 'react';
import { DeleteAccountScreen } from '../../src/features/account/delete-account-screen';
import { ProfileLoader } from '../../src/features/account/profile-loader';

export default function DeleteAccountRoute(): ReactNode {
  return <ProfileLoader screen={DeleteAccountScreen} />;
}
