import type { ReactNode } from 'react';
import { StackHeader } from '../../components/headers';
import { OfflineBanner } from '../../components/offline-banner';
import { Screen } from '../../components/screen';
import { CategoryTable } from './categories/category-table';
import { DigestPreview } from './digest-preview';
import { PermissionBanner } from './permission-banner';
import { PersonalSettings } from './personal-settings';

export function RemindersScreen(): ReactNode {
  const header = (
    <>
      <StackHeader title="Reminders" />
      <OfflineBanner message="Changes here need a connection" />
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
