import BellRing from 'lucide-react-native/icons/bell-ring';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactNode } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { RowGroup } from '../../components/card';
import { IconCircle } from '../../components/icon-circle';
import { ListRow } from '../../components/list-row';
import { Section } from '../../components/section';
import { SwitchRow } from '../../components/switch-row';
import { getErrorMessage } from '../../services/api/error-messages';
import type { Profile } from '../../services/api/types';
import { showToast } from '../../services/toast-store';
import { useUpdateProfile } from '../auth/profile-queries';
import { useMembership } from '../household/membership-context';
import { formatDigestTime, parseDigestTime, toDigestTime } from './digest-time';
import { useNotificationPermission } from './permission-queries';

/** Returns a profile field and its setter. A new value shows while it is being saved. */
function useProfileSetting<Name extends 'digest_enabled' | 'digest_time' | 'alerts_enabled'>(
  name: Name,
): [Profile[Name], (value: Profile[Name]) => void] {
  const { profile } = useMembership();
  const { mutateAsync: updateProfile, isPending, variables } = useUpdateProfile();
  const displayedProfile: Profile = isPending ? { ...profile, ...variables } : profile;

  function saveValue(value: Profile[Name]): void {
    // The callbacks of `mutate` would not run once the user has left the screen.
    updateProfile({ [name]: value }).catch((error: unknown) =>
      showToast(`Not saved. ${getErrorMessage(error)}`),
    );
  }
  return [displayedProfile[name], saveValue];
}

export function PersonalSettings(): ReactNode {
  const { DateTimePicker } = useAdapters();
  const isDenied = useNotificationPermission() === 'denied';
  const [isDigestEnabled, saveDigestEnabled] = useProfileSetting('digest_enabled');
  const [areAlertsEnabled, saveAlertsEnabled] = useProfileSetting('alerts_enabled');
  const [digestTime, saveDigestTime] = useProfileSetting('digest_time');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Section title="Just for you">
      <RowGroup>
        <SwitchRow
          title="Daily digest"
          description="One summary of what to use"
          leading={<IconCircle icon={Sunrise} />}
          value={isDigestEnabled}
          onChange={saveDigestEnabled}
          isDisabled={isDenied}
        />
        <SwitchRow
          title="Expiry alerts"
          description="For each item, early and on the day"
          leading={<IconCircle icon={BellRing} />}
          value={areAlertsEnabled}
          onChange={saveAlertsEnabled}
          isDisabled={isDenied}
        />
        <ListRow
          title="Send at"
          leading={<IconCircle icon={Clock} />}
          value={formatDigestTime(digestTime)}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          value={parseDigestTime(digestTime)}
          onConfirm={(date) => {
            setIsPickerOpen(false);
            saveDigestTime(toDigestTime(date));
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
