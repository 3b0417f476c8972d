import { parseBarcode, parseTypedBarcode } from './parse-barcode';

const GTIN = '09506000134352';
const FNC1 = '\u001d';

describe('retail barcodes', () => {
  test.each([
    ['ean13', '5012345678900', '05012345678900'],
    ['ean8', '95012346', '00000095012346'],
    ['upc_a', '036000291452', '00036000291452'],
    ['itf14', '15012345678907', '15012345678907'],
  ])('pads %s %s to 14 digits', (type, data, gtin) => {
    expect(parseBarcode({ type, data })).toEqual({ gtin, expiryDate: null });
  });

  test.each(['036000291452', '0036000291452'])('reads ean13 %s as the UPC-A product', (data) => {
    expect(parseBarcode({ type: 'ean13', data })?.gtin).toBe('00036000291452');
  });

  test.each([
    ['upc_e', '00012345000065'],
    ['ean8', '00000001234565'],
  ])('reads 01234565 as a product of its own under %s', (type, gtin) => {
    expect(parseBarcode({ type, data: '01234565' })?.gtin).toBe(gtin);
  });

  test.each([
    ['03523322', '00035200002332'],
    ['04064337', '00040600000437'],
    ['04139344', '00041390000034'],
  ])('expands UPC-E %s', (data, gtin) => {
    expect(parseBarcode({ type: 'upc_e', data })?.gtin).toBe(gtin);
  });

  test('keeps every digit of an in-store code', () => {
    expect(parseBarcode({ type: 'ean13', data: '2112345004501' })?.gtin).toBe('02112345004501');
  });
});

describe('GS1 barcodes', () => {
  test.each([
    ['no prefix', `01${GTIN}1727033110AB1`],
    ['a leading FNC1', `${FNC1}01${GTIN}1727033110AB1`],
    ['a symbology identifier', `]C101${GTIN}17270331`],
    ['the batch before the date', `01${GTIN}10AB1${FNC1}17270331`],
    ['the weight before the date', `01${GTIN}310300045017270331`],
    ['a best-before date', `01${GTIN}15270331`],
    ['a use-by date after a sell-by date', `01${GTIN}1627032817270331`],
    ['day 00', `01${GTIN}17270300`],
    ['bracketed identifiers', `(01)${GTIN}(17)270331(10)AB1`],
    ['a Digital Link', `https://example.com/01/${GTIN}?17=270331`],
    [
      'a Digital Link under a path',
      `https://example.com/p/01/${GTIN}/10/AB1?3103=000450&15=270331`,
    ],
    ['a Digital Link that uses aliases', 'https://example.com/gtin/9506000134352?exp=270331'],
  ])('reads the expiry date of a code with %s', (_description, data) => {
    expect(parseBarcode({ type: 'datamatrix', data })).toEqual({
      gtin: GTIN,
      expiryDate: '2027-03-31',
    });
  });

  test.each([
    ['only a production date', `01${GTIN}11270102`],
    ['31 February', `01${GTIN}17270231`],
    ['a truncated date', `01${GTIN}172703`],
    ['date-like digits inside the batch', `01${GTIN}10AB17270331`],
  ])('gives no expiry date for a code with %s', (_description, data) => {
    expect(parseBarcode({ type: 'datamatrix', data })).toEqual({ gtin: GTIN, expiryDate: null });
  });
});

describe('codes that identify no product', () => {
  test.each([
    ['ean13', '5012345678901'],
    ['datamatrix', '010950600013435317270331'],
    ['qr', 'https://example.com/win-a-prize'],
    ['code128', 'PARCEL-12345'],
    ['ean13', ''],
  ])('rejects %s "%s"', (type, data) => {
    expect(parseBarcode({ type, data })).toBeNull();
  });
});

describe('typed numbers', () => {
  test.each([
    ['5 012345 678900', '05012345678900'],
    ['0-36000-29145-2', '00036000291452'],
    ['03523322', '00035200002332'],
    ['95012346', '00000095012346'],
    ['00123419', '00000000123419'],
  ])('reads "%s"', (text, gtin) => {
    expect(parseTypedBarcode(text)?.gtin).toBe(gtin);
  });

  test('rejects a mistyped digit', () => {
    expect(parseTypedBarcode('5012345678800')).toBeNull();
  });
});
