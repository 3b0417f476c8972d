import { listCurrencyOptions } from './currencies';

test("the current currency comes before the device's", () => {
  const labels = listCurrencyOptions('SEK').map(({ label }) => label);

  expect(labels.slice(0, 2)).toEqual(['Swedish Krona (SEK)', 'British Pound (GBP)']);
});

test('a currency without a name is listed by its code', () => {
  expect(listCurrencyOptions('BWP')).toContainEqual({ value: 'BWP', label: 'BWP' });
});

test('a common currency is listed once', () => {
  expect(listCurrencyOptions('GBP').filter(({ value }) => value === 'GBP')).toHaveLength(1);
});
