import { getCalendars } from 'expo-localization';
import { RECOVERY_DURATION_MS, returnToForeground } from '../../../testing/app-events';
import { buildProfile } from '../../../testing/factories';
import { FakeServer } from '../../../testing/fake-server';
import { buildErrorResponse } from '../../../testing/fake-transport';
import { advanceTime, renderApp, settleApp } from '../../../testing/render-app';

const [calendar] = getCalendars();
afterEach(() => jest.mocked(getCalendars).mockReturnValue([calendar]));

test('an outdated time zone is replaced at launch', async () => {
  const { server } = await renderApp({ profile: buildProfile({ timezone: 'Asia/Tokyo' }) });

  expect(server.profile.timezone).toBe('Europe/London');
});

test('a change is saved on returning to the foreground', async () => {
  const { server } = await renderApp();
  jest.mocked(getCalendars).mockReturnValue([{ ...calendar, timeZone: 'Pacific/Auckland' }]);

  await returnToForeground();

  expect(server.profile.timezone).toBe('Pacific/Auckland');
});

test('a time zone that the server refuses is not sent in a loop', async () => {
  const server = new FakeServer({ profile: buildProfile({ timezone: 'Asia/Tokyo' }) });
  server.setRoute('PATCH /profile', () => buildErrorResponse(422, 'validation_failed'));
  await renderApp({ server });
  await settleApp();
  const requestCount = server.getRequests('PATCH /profile').length;

  await advanceTime(RECOVERY_DURATION_MS);

  expect(server.getRequests('PATCH /profile')).toHaveLength(requestCount);
});
