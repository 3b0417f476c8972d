import { getCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useProfileQuery, useUpdateProfile } from '../auth/profile-queries';

/** Keeps the profile's time zone equal to the device's, so that reminders use local time. */
export function useTimeZoneSync(): void {
  const { data: profile, dataUpdatedAt } = useProfileQuery();
  const { mutate: updateProfile } = useUpdateProfile();

  // The profile is fetched on focus and on reconnecting, so `dataUpdatedAt` repeats the check then.
  useEffect(() => {
    const { timeZone } = getCalendars()[0];
    if (profile && timeZone && timeZone !== profile.timezone) updateProfile({ timezone: timeZone });
  }, [profile, dataUpdatedAt, updateProfile]);
}
