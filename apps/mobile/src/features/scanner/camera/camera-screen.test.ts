import { fireEvent, screen } from '@testing-library/react-native';
import { returnToForeground } from '../../../../testing/app-events';
import { createFakeAdapters } from '../../../../testing/fake-adapters';
import { pressButton, pressControl, renderApp } from '../../../../testing/render-app';

const url = '/add/scan';

function renderWithDeniedCamera() {
  const adapters = createFakeAdapters();
  adapters.camera.requestPermission.mockResolvedValue('denied');
  return renderApp({ url, adapters });
}

test('the torch button switches the torch on', async () => {
  await renderApp({ url });

  await pressControl('switch', 'Torch');

  expect(screen.getByTestId('camera-view')).toHaveProp('isTorchOn', true);
});

test('Settings opens the system settings when the camera is denied', async () => {
  const { adapters } = await renderWithDeniedCamera();

  await pressButton('Settings');

  expect(adapters.systemSettings.openSettings).toHaveBeenCalledTimes(1);
});

test('"Add manually" opens the form when the camera is denied', async () => {
  const { getPathname } = await renderWithDeniedCamera();

  await pressButton('Add manually');

  expect(getPathname()).toBe('/add/manual');
});

test('the camera starts after it is allowed in the system settings', async () => {
  const { adapters } = await renderWithDeniedCamera();
  adapters.camera.getPermission.mockResolvedValue('granted');

  await returnToForeground();

  expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
});

test('Retry restarts a camera that failed to start', async () => {
  await renderApp({ url });
  fireEvent(screen.getByTestId('camera-view'), 'mountError');

  await pressButton('Retry');

  expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
});
