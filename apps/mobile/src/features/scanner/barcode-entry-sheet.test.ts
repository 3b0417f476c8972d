import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderApp } from '../../../testing/render-app';

test.each([
  ['5 012345 678900', 'Acme · 5012345678900'],
  ['5012345678901', /doesn't look right/],
  [' ', 'Enter the number under the barcode'],
])('typing "%s" shows %s', async (typedText, expectedText) => {
  const { server } = await renderApp({ url: '/add/scan' });
  server.setRoute('GET /lookup/barcode/05012345678900', () => ({
    data: {
      name: 'Whole Milk',
      brand: 'Acme',
      image_url: null,
      category_id: null,
      source: 'catalogue',
    },
  }));
  await pressButton('Type the number');
  await fillField('Number under the barcode', typedText);

  await pressButton('Look it up');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
