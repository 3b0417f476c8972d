import { getCalendars } from 'expo-localization';
import { buildProfile } from '../../../testing/factories';
import {
  describeDigestSchedule,
  formatDigestTime,
  parseDigestTime,
  toDigestTime,
} from './digest-time';

afterEach(() => jest.useRealTimers());

test.each([
  [true, 'Daily at 08:00'],
  [false, 'Off'],
])('digest_enabled=%s is described as "%s"', (isEnabled, expectedText) => {
  expect(describeDigestSchedule(buildProfile({ digest_enabled: isEnabled }))).toBe(expectedText);
});

test.each([
  ['00:05', true, /^00:05$/],
  ['00:05', false, /^12:05\sam$/],
  ['18:30', false, /^6:30\spm$/],
])('%s with uses24hourClock=%s matches %s', (digestTime, uses24hourClock, expectedPattern) => {
  jest.mocked(getCalendars).mockReturnValueOnce([{ ...getCalendars()[0], uses24hourClock }]);

  expect(formatDigestTime(digestTime)).toMatch(expectedPattern);
});

test('a time that the clocks skip today keeps its value', () => {
  jest.useFakeTimers({ now: new Date('2027-03-28T12:00:00Z') });

  expect(toDigestTime(parseDigestTime('01:30'))).toBe('01:30');
});
