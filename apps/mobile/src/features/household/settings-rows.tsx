import { router, type Href } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileDown from 'lucide-react-native/icons/file-down';
import Info from 'lucide-react-native/icons/info';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { RowGroup } from '../../components/card';
import { IconCircle } from '../../components/icon-circle';
import { ListRow } from '../../components/list-row';
import { useInsightsSummary } from '../insights/insights-queries';
import { describeDigestSchedule } from '../reminders/digest-time';
import { useNotificationPermission } from '../reminders/permission-queries';
import { useMembership } from './membership-context';

interface SettingsRowProps {
  title: string;
  icon: LucideIcon;
  href: Href;
  value?: string;
}

function SettingsRow({ icon, href, ...rowProps }: SettingsRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      leading={<IconCircle icon={icon} />}
      onPress={() => router.navigate(href)}
    />
  );
}

export function SettingsRows(): ReactNode {
  const { profile } = useMembership();
  const permission = useNotificationPermission();
  const digestSchedule =
    permission === 'granted' ? describeDigestSchedule(profile) : 'Off on this phone';
  const insightsSummary = useInsightsSummary();
  return (
    <RowGroup>
      <SettingsRow
        title="Reminders"
        icon={Bell}
        href="/reminders"
        value={permission && digestSchedule}
      />
      <SettingsRow title="Insights" icon={ChartColumn} href="/insights" value={insightsSummary} />
      <SettingsRow title="History" icon={RotateCcwClock} href="/history" />
      <SettingsRow title="Export" icon={FileDown} href="/export" />
      <SettingsRow title="Account" icon={User} href="/account" />
      <SettingsRow title="About" icon={Info} href="/about" />
    </RowGroup>
  );
}
