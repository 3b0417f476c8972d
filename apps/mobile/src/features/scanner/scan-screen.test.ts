import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { scanBarcode } from '../../../testing/fake-adapters';
import { buildErrorResponse, type FakeOutcome } from '../../../testing/fake-transport';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  settleApp,
} from '../../../testing/render-app';
import type { BarcodeLookupResponse } from '../../services/api/types';
import { useScannerStore } from './scanner-store';

const MILK_BARCODE = { type: 'ean13', data: '5012345678900' };
const DATED_BARCODE = { type: 'datamatrix', data: '01095060001343521727033110AB1' };
const MILK: BarcodeLookupResponse = {
  name: 'Whole Milk',
  brand: 'Acme',
  image_url: 'https://example.com/milk.jpg',
  category_id: null,
  source: 'catalogue',
};

async function renderScanScreen(lookupOutcome: FakeOutcome = { data: MILK }) {
  const app = await renderApp({ url: '/add/scan' });
  app.server.setRoute('GET /lookup/barcode/:id', () => lookupOutcome);
  return app;
}

async function scanProduct(barcode = MILK_BARCODE) {
  await scanBarcode(barcode);
  await settleApp();
}

beforeEach(() => useScannerStore.setState({ isDateStepEnabled: false }));

describe('a known product', () => {
  test('is saved with the details of the lookup', async () => {
    const { server } = await renderScanScreen();
    await scanProduct();

    await pressButton('Save');

    expect(server.store.items).toMatchObject([
      {
        name: 'Whole Milk',
        brand: 'Acme',
        image_url: MILK.image_url,
        barcode: '05012345678900',
        added_via: 'barcode',
      },
    ]);
  });

  test.each([
    [{ name: 'Whole Milk' }, 'dairy'],
    [{ name: 'Zorblax' }, 'other'],
    [{ name: 'Garden Peas', category_id: 'frozen' }, 'frozen'],
  ])('%j gets the category %s', async (product, expectedCategoryId) => {
    const { server } = await renderScanScreen({ data: { ...MILK, ...product } });
    await scanProduct();

    await pressButton('Save');

    expect(server.store.items).toMatchObject([{ category_id: expectedCategoryId }]);
  });

  test('takes its expiry date from a GS1 code', async () => {
    const { server } = await renderScanScreen();
    await scanProduct(DATED_BARCODE);

    await pressButton('Save');

    expect(server.store.items).toMatchObject([{ expiry_date: '2027-03-31' }]);
  });

  test('from the catalogue links to Open Food Facts', async () => {
    const { adapters } = await renderScanScreen();
    await scanProduct();

    await pressButton(/Open Food Facts/);

    expect(adapters.browser.openPage).toHaveBeenCalledWith('https://openfoodfacts.org');
  });

  test('from the catalogue reports a link that fails to open', async () => {
    const { adapters } = await renderScanScreen();
    adapters.browser.openPage.mockRejectedValue(new Error('no browser is installed'));
    await scanProduct();

    await pressButton(/Open Food Facts/);

    expect(screen.getByText("We couldn't open that page.")).toBeOnTheScreen();
  });

  test('that the household named has no credit', async () => {
    await renderScanScreen({ data: { ...MILK, source: 'household' } });

    await scanProduct();

    expect(screen.queryByText(/Open Food Facts/)).not.toBeOnTheScreen();
  });
});

describe('a lookup without a product', () => {
  test('keeps the barcode for the name that the user types', async () => {
    const { server } = await renderScanScreen(buildErrorResponse(404, 'product_not_found'));
    await scanProduct();
    await fillField('Name', 'Kefir');

    await pressButton('Save');

    expect(server.store.items).toMatchObject([{ name: 'Kefir', barcode: '05012345678900' }]);
  });

  test.each<[string, FakeOutcome]>([
    ['Too many scans for now.', buildErrorResponse(429, 'rate_limited')],
    ["We couldn't look it up.", buildErrorResponse(500, 'internal_error')],
    ["You're offline.", 'networkError'],
  ])('says "%s"', async (reason, lookupOutcome) => {
    await renderScanScreen(lookupOutcome);

    await scanProduct();

    expect(screen.getByText(`${reason} Type the name instead.`)).toBeOnTheScreen();
  });

  test('reports a timeout after 8 seconds', async () => {
    await renderScanScreen('timeout');
    await scanProduct();

    await advanceTime(8000);

    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
  });

  test('falls back to an empty form after a timeout', async () => {
    await renderScanScreen('timeout');
    await scanProduct();

    await advanceTime(8000);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  test('does not wait for the server while offline', async () => {
    const { server } = await renderScanScreen();
    server.network = 'hanging';
    act(() => onlineManager.setOnline(false));

    await scanProduct();

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('looks up a code once while it stays in view', async () => {
    const { server } = await renderScanScreen('timeout');
    await scanProduct();

    await scanProduct();

    expect(server.getRequests('GET /lookup')).toHaveLength(1);
  });

  test('confirms a scan with a haptic', async () => {
    const { adapters } = await renderScanScreen();

    await scanProduct();

    expect(adapters.haptics.playLightImpact).toHaveBeenCalledTimes(1);
  });

  test('says when a code identifies no product', async () => {
    await renderScanScreen();

    await scanProduct({ type: 'qr', data: 'https://example.com/win' });

    expect(screen.getByText("That isn't a product barcode")).toBeOnTheScreen();
  });

  test.each(['Save, add more', 'Scan again'])('returns after "%s"', async (label) => {
    await renderScanScreen();
    await scanProduct();

    await pressButton(label);

    expect(screen.getByTestId('camera-view')).toBeOnTheScreen();
  });

  test('does not replace an edited form without asking', async () => {
    await renderScanScreen();
    await scanProduct();
    await fillField('Note', 'Door shelf');

    await pressButton('Scan again');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('"Scan the date too"', () => {
  async function scanWithDateStep(barcode = MILK_BARCODE) {
    const app = await renderScanScreen();
    await pressControl('switch', 'Scan the date too');
    await scanProduct(barcode);
    return app;
  }

  test('saves the printed date with the product', async () => {
    const { server, adapters } = await scanWithDateStep();
    adapters.textRecognizer.recognizeText.mockResolvedValue({
      status: 'recognized',
      lines: [{ text: 'USE BY 21 JAN' }],
    });
    await pressButton('Read date');
    await pressButton('Use this date');

    await pressButton('Save');

    expect(server.store.items).toMatchObject([{ name: 'Whole Milk', expiry_date: '2027-01-21' }]);
  });

  test('leaves the suggested date after Skip', async () => {
    await scanWithDateStep();

    await pressButton('Skip');

    expect(screen.getByLabelText(/^Expires: .*suggested$/)).toBeOnTheScreen();
  });

  test('has no date step for a code that holds its own date', async () => {
    await scanWithDateStep(DATED_BARCODE);

    expect(screen.getByLabelText(/^Expires: .*31 Mar$/)).toBeOnTheScreen();
  });
});
