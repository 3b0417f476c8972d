import { fireEvent, screen } from '@testing-library/react-native';
import { buildItem } from '../../../testing/factories';
import { pressButton, renderApp } from '../../../testing/render-app';
import { API_URL } from '../../services/api/client';

const PHOTO_LABEL = 'Photo of the receipt';

function renderReceipt(receipt_image_url: string | null) {
  return renderApp({
    url: '/items/milk/receipt',
    items: [buildItem({ id: 'milk', receipt_image_url })],
  });
}

test('the photo is requested from the API with the session token', async () => {
  const { adapters } = await renderReceipt('/media/photo-1');

  const token = await adapters.tokenStorage.readToken();
  expect(screen.getByLabelText(PHOTO_LABEL)).toHaveProp('source', [
    { uri: `${API_URL}/media/photo-1`, headers: { Authorization: `Bearer ${String(token)}` } },
  ]);
});

test.each([null, 'https://example.com/media/1', '.example.com/media/1', '@example.com/media/1'])(
  'no photo is requested for receipt_image_url=%s',
  async (url) => {
    await renderReceipt(url);

    expect(screen.getByText('No receipt here')).toBeOnTheScreen();
  },
);

test('a photo that failed to load can be retried', async () => {
  await renderReceipt('/media/photo-1');
  fireEvent(screen.getByLabelText(PHOTO_LABEL), 'error', { nativeEvent: { error: 'timeout' } });

  await pressButton('Retry');

  expect(screen.getByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
});
