import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { Profile } from '../../services/api/types';
import { formatTime } from '../../shared/date-format';

const API_TIME_FORMAT = 'HH:mm';
// A fixed day, because on the day that the clocks go forward some times do not exist.
const REFERENCE_DATE = new Date(2025, 0, 15);

export function parseDigestTime(digestTime: string): Date {
  return parse(digestTime, API_TIME_FORMAT, REFERENCE_DATE);
}

export function toDigestTime(date: Date): string {
  return format(date, API_TIME_FORMAT);
}

export function formatDigestTime(digestTime: string): string {
  return formatTime(parseDigestTime(digestTime));
}

/** Returns "Daily at 08:00" or "Off". */
export function describeDigestSchedule(profile: Profile): string {
  return profile.digest_enabled ? `Daily at ${formatDigestTime(profile.digest_time)}` : 'Off';
}
