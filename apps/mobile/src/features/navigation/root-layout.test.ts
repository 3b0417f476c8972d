import { screen } from '@testing-library/react-native';
import { buildItem } from '../../../testing/factories';
import { pressButton, renderApp } from '../../../testing/render-app';

test('an unknown link leads back to Inventory', async () => {
  await renderApp({ url: '/unknown' });

  await pressButton('Back to Crisper');

  expect(screen.getByText('Nothing tracked yet')).toBeOnTheScreen();
});

test('a render error shows the crash screen', async () => {
  jest.spyOn(console, 'error').mockImplementation();

  await renderApp({ items: [buildItem()], categories: [] });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
