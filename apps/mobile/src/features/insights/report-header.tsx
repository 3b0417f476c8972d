import type { ReactNode } from 'react';
import { StackHeader } from '../../components/headers';
import { OfflineBanner } from '../../components/offline-banner';

/** The header of a screen whose content the server prepares, and so can be stale while offline. */
export function ReportHeader({ title }: { title: string }): ReactNode {
  return (
    <>
      <StackHeader title={title} />
      <OfflineBanner />
    </>
  );
}
