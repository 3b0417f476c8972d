import { recordToastMessages, restoreNetwork } from '../../../testing/app-events';
import { buildErrorResponse } from '../../../testing/fake-transport';
import { readStoredData, renderAppWithTwoQueuedWrites } from '../../../testing/session-scenarios';

async function removeMemberWithTwoQueuedWrites() {
  const app = await renderAppWithTwoQueuedWrites();
  const { server } = app;
  server.profile.household_id = null;
  server.setRoute('(?!GET /health|GET /profile).*', () =>
    buildErrorResponse(403, 'household_required'),
  );
  const toastMessages = await recordToastMessages(async () => {
    server.closeSockets();
    await restoreNetwork(server);
  });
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
