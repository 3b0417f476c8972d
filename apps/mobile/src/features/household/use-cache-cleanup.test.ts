import { buildErrorResponse } from '../../../testing/fake-transport';
import { advanceTime, settleApp } from '../../../testing/render-app';
import { readStoredData, renderAppWithTwoQueuedWrites } from '../../../testing/session-scenarios';
import { useToastStore } from '../../services/toast-store';

/** Long enough for every retry of the write queue and the socket. */
const RETRY_WINDOW_MS = 30_000;

async function removeMemberWithTwoQueuedWrites() {
  const app = await renderAppWithTwoQueuedWrites();
  const { server } = app;
  const toastMessages: string[] = [];
  const unsubscribe = useToastStore.subscribe(({ toast }) => {
    if (toast) toastMessages.push(toast.message);
  });

  server.profile.household_id = null;
  server.setRoute('(?!GET /health|GET /profile).*', () =>
    buildErrorResponse(403, 'household_required'),
  );
  server.network = 'online';
  server.closeSockets();
  await settleApp();
  await advanceTime(RETRY_WINDOW_MS);

  unsubscribe();
  return { ...app, toastMessages };
}

describe('a member who is removed with two queued writes', () => {
  test('reaches Household Setup', async () => {
    const { getPathname } = await removeMemberWithTwoQueuedWrites();

    expect(getPathname()).toBe('/household-setup');
  });

  test('is told once', async () => {
    const { toastMessages } = await removeMemberWithTwoQueuedWrites();

    expect(toastMessages).toEqual(["You're no longer in Flat 3."]);
  });

  test("keeps none of the household's data", async () => {
    await removeMemberWithTwoQueuedWrites();

    expect(await readStoredData()).not.toMatch(/Honey|Milk|Flat 3|flat-3/);
  });
});

test("a member who stays keeps the household's data", async () => {
  await renderAppWithTwoQueuedWrites();

  expect(await readStoredData()).toContain('Honey');
});
