import { screen } from '@testing-library/react-native';
import { returnToForeground } from '../../../testing/app-events';
import { buildItem } from '../../../testing/factories';
import { confirmPickerValue, createAdaptersWithPermission } from '../../../testing/fake-adapters';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from '../../../testing/render-app';

const url = '/reminders';

function getDigestSwitch() {
  return screen.getByRole('switch', { name: /Daily digest/ });
}

describe('personal settings', () => {
  test.each([
    [/Daily digest/, { digest_enabled: false, alerts_enabled: true }],
    [/Expiry alerts/, { digest_enabled: true, alerts_enabled: false }],
  ])('the switch %s saves only its own setting', async (name, expectedSettings) => {
    const { server } = await renderApp({ url });

    await pressControl('switch', name);

    expect(server.profile).toMatchObject(expectedSettings);
  });

  test('a switch moves before the server answers', async () => {
    const { server } = await renderApp({ url });
    server.network = 'hanging';

    await pressControl('switch', /Daily digest/);

    expect(getDigestSwitch()).not.toBeChecked();
  });

  test('a switch moves back when saving fails', async () => {
    const { server } = await renderApp({ url });
    server.network = 'hanging';

    await pressControl('switch', /Daily digest/);
    await advanceTime(8000);

    expect(getDigestSwitch()).toBeChecked();
  });

  test('a failed save is reported', async () => {
    const { server } = await renderApp({ url });
    server.network = 'offline';

    await pressControl('switch', /Daily digest/);

    expect(screen.getByText(/^Not saved\. We couldn't reach Crisper/)).toBeOnTheScreen();
  });

  test('the picked time is saved', async () => {
    const { server } = await renderApp({ url });
    await pressButton(/Send at/);

    await confirmPickerValue(new Date(2027, 0, 8, 17, 45));
    await settleApp();

    expect(server.profile.digest_time).toBe('17:45');
  });
});

describe('digest preview', () => {
  test('counts the red or orange items', async () => {
    await renderApp({ url, items: [-1, 0, 3, 4].map((daysLeft) => buildItem({ daysLeft })) });

    expect(screen.getByText('2 expiring soon, 1 expired')).toBeOnTheScreen();
  });

  test('says when there is nothing to send', async () => {
    await renderApp({ url, items: [buildItem({ daysLeft: 4 })] });

    expect(screen.getByText("Nothing for today's digest")).toBeOnTheScreen();
  });
});

describe('notification permission', () => {
  test('denial disables the digest switch', async () => {
    await renderApp({ url, adapters: createAdaptersWithPermission('denied') });

    expect(getDigestSwitch()).toBeDisabled();
  });

  test("denial leaves the account's settings unchanged", async () => {
    const { server } = await renderApp({ url, adapters: createAdaptersWithPermission('denied') });

    await pressControl('switch', /Daily digest/);

    expect(server.getRequests('PATCH /profile')).toEqual([]);
  });

  test('the banner links to the system settings after a denial', async () => {
    const { adapters } = await renderApp({ url, adapters: createAdaptersWithPermission('denied') });

    await pressButton('Open Settings');

    expect(adapters.systemSettings.openSettings).toHaveBeenCalledTimes(1);
  });

  test('is read again on returning to the foreground', async () => {
    const { adapters } = await renderApp({ url, adapters: createAdaptersWithPermission('denied') });
    adapters.notifications.getPermission.mockResolvedValue('granted');

    await returnToForeground();

    expect(getDigestSwitch()).toBeEnabled();
  });

  test('granting it from the banner removes the banner', async () => {
    await renderApp({ url, adapters: createAdaptersWithPermission('undetermined') });

    await pressButton('Allow notifications');

    expect(screen.queryByText('One step to go')).not.toBeOnTheScreen();
  });
});
