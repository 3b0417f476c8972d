import { fireEvent, screen } from '@testing-library/react-native';
import { confirmPickerValue, createFakeAdapters } from '../../../testing/fake-adapters';
import { buildErrorResponse, type FakeOutcome } from '../../../testing/fake-transport';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from '../../../testing/render-app';

const RECEIPT_ROWS = ['BNLS CHKN BRST 5.49', 'MILK 2L 1.45', 'SHAMPOO 2.00'];
const UPLOAD_RESPONSE = { data: { url: '/media/photo-1' } };
const UPLOAD_DELAY_MS = 20_000;

function delayUploadResponse() {
  return new Promise<FakeOutcome>((resolve) =>
    setTimeout(() => resolve(UPLOAD_RESPONSE), UPLOAD_DELAY_MS),
  );
}

function buildRecognition(rows: string[]) {
  return { status: 'recognized' as const, lines: rows.map((text) => ({ text })) };
}

async function renderCapture(
  handleUpload: () => FakeOutcome | Promise<FakeOutcome> = () => UPLOAD_RESPONSE,
) {
  const adapters = createFakeAdapters();
  adapters.textRecognizer.recognizeText.mockResolvedValue(buildRecognition(RECEIPT_ROWS));
  const app = await renderApp({ url: '/add/receipt', adapters });
  app.server.setRoute('POST /media', handleUpload);

  async function addSelectedItems() {
    await pressButton(/^Add selected/);
    return app.server.store.items;
  }

  return { ...app, addSelectedItems };
}

async function renderReview(handleUpload?: Parameters<typeof renderCapture>[0]) {
  const app = await renderCapture(handleUpload);
  await pressButton('Take a photo');
  return app;
}

describe('capture', () => {
  test('a photo from the library is read', async () => {
    await renderCapture();

    await pressButton('Choose from library');

    expect(screen.getByText('Found 2 foods')).toBeOnTheScreen();
  });

  test('cancelling the camera returns to the start', async () => {
    const { adapters } = await renderCapture();
    adapters.photos.takePhoto.mockResolvedValue({ status: 'cancelled' });

    await pressButton('Take a photo');

    expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });

  test('a denied camera permission offers Settings', async () => {
    const { adapters } = await renderCapture();
    adapters.photos.takePhoto.mockResolvedValue({ status: 'permissionDenied' });
    await pressButton('Take a photo');

    await pressButton('Settings');

    expect(adapters.systemSettings.openSettings).toHaveBeenCalled();
  });

  test('missing text recognition offers manual entry', async () => {
    const { adapters, getPathname } = await renderCapture();
    adapters.textRecognizer.recognizeText.mockResolvedValue({ status: 'notAvailable' });
    await pressButton('Take a photo');

    await pressButton('Add manually');

    expect(getPathname()).toBe('/add/manual');
  });

  test('a photo without purchases asks for better light', async () => {
    const { adapters } = await renderCapture();
    adapters.textRecognizer.recognizeText.mockResolvedValue(buildRecognition(['TOTAL 1.45']));

    await pressButton('Take a photo');

    expect(screen.getByText('No items found — try better light')).toBeOnTheScreen();
  });

  test('a failed recognition can be retried', async () => {
    const { adapters } = await renderCapture();
    adapters.textRecognizer.recognizeText.mockRejectedValueOnce(new Error('decoding failed'));
    await pressButton('Take a photo');

    await pressButton('Try again');

    expect(screen.getByText('Found 2 foods')).toBeOnTheScreen();
  });

  test('a second photo adds only the rows after the overlap', async () => {
    const { adapters, addSelectedItems } = await renderReview();
    adapters.textRecognizer.recognizeText.mockResolvedValue(
      buildRecognition([...RECEIPT_ROWS.slice(1), 'EGGS 2.10']),
    );

    await pressButton('Next photo');

    expect(await addSelectedItems()).toMatchObject([
      { price: 5.49 },
      { price: 1.45 },
      { price: 2.1 },
    ]);
  });
});

describe('review', () => {
  test('an unticked row is left out', async () => {
    const { addSelectedItems } = await renderReview();

    await pressControl('checkbox', 'Chicken breast');

    expect(await addSelectedItems()).toMatchObject([{ name: 'Milk' }]);
  });

  test('a line that is not food can be ticked', async () => {
    const { addSelectedItems } = await renderReview();
    await pressButton("1 line that doesn't look like food");

    await pressControl('checkbox', 'Shampoo');

    expect(await addSelectedItems()).toHaveLength(3);
  });

  test('nothing can be added after Select none', async () => {
    await renderReview();

    await pressButton('Select none');

    expect(screen.getByRole('button', { name: 'Add selected (0)' })).toBeDisabled();
  });

  test('a renamed row gets the suggestions of its new name', async () => {
    const { addSelectedItems } = await renderReview();
    await pressButton(/^Edit Chicken breast/);
    await fillField('Name', 'Salmon');

    await pressButton('Done');

    expect((await addSelectedItems())[0]).toMatchObject({
      name: 'Salmon',
      category_id: 'fish',
      price: 5.49,
    });
  });

  test('a missed item joins the list', async () => {
    const { addSelectedItems } = await renderReview();
    await pressButton('Add a missed item');
    await fillField('Name', 'Eggs');

    await pressButton('Done');

    expect((await addSelectedItems())[2]).toMatchObject({ name: 'Eggs', added_via: 'receipt' });
  });

  test('a bulk move to the freezer changes only the suggested dates', async () => {
    const { addSelectedItems } = await renderReview();
    await pressButton(/^Chicken breast expires/);
    await confirmPickerValue(new Date(2027, 0, 20));
    await pressButton('Edit selected');
    await pressControl('checkbox', 'Freezer');

    await pressButton('Apply');

    expect(await addSelectedItems()).toMatchObject([
      { location: 'freezer', expiry_date: '2027-01-20' },
      { location: 'freezer', expiry_date: '2027-04-08' },
    ]);
  });

  test('leaving asks before the list is discarded', async () => {
    await renderReview();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a double tap sends one batch', async () => {
    const { server } = await renderReview();
    const button = screen.getByRole('button', { name: 'Add selected (2)' });

    fireEvent.press(button);
    fireEvent.press(button);
    await settleApp();

    const expectedItem = { added_via: 'receipt', receipt_image_url: UPLOAD_RESPONSE.data.url };
    expect(server.getRequests('POST /items')).toMatchObject([
      { body: { items: [expectedItem, expectedItem] } },
    ]);
  });

  test.each([
    ['refused', () => buildErrorResponse(413, 'payload_too_large')],
    ['unfinished', delayUploadResponse],
  ])('items save without a photo whose upload is %s', async (_description, handleUpload) => {
    const { addSelectedItems } = await renderReview(handleUpload);

    const items = await addSelectedItems();

    expect(items.map((item) => item.receipt_image_url)).toEqual([null, null]);
  });

  test('a photo that finishes uploading after the save is attached', async () => {
    const { server, addSelectedItems } = await renderReview(delayUploadResponse);
    await addSelectedItems();

    await advanceTime(UPLOAD_DELAY_MS);

    expect(server.store.items.map((item) => item.receipt_image_url)).toEqual([
      UPLOAD_RESPONSE.data.url,
      UPLOAD_RESPONSE.data.url,
    ]);
  });
});
