import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { StackHeader } from '../../components/headers';
import { Notice } from '../../components/notice';
import { Screen } from '../../components/screen';
import { useIsOnline } from '../../services/connection';
import { CategoryTable } from './categories/category-table';
import { DigestPreview } from './digest-preview';
import { PermissionBanner } from './permission-banner';
import { PersonalSettings } from './personal-settings';

export function RemindersScreen(): ReactNode {
  const isOnline = useIsOnline();
  const header = (
    <>
      <StackHeader title="Reminders" />
      {!isOnline && (
        <Notice
          tone="grey"
          icon={CloudOff}
          title="Offline"
          message="Changes here need a connection"
        />
      )}
    </>
  );

  return (
    <Screen header={header}>
      <PermissionBanner />
      <DigestPreview />
      <PersonalSettings />
      <CategoryTable />
    </Screen>
  );
}
