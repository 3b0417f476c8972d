import { getLocales } from 'expo-localization';
import { compareNames } from '../../shared/text';
import currencyNames from './currency-names.json';

// Hermes has no Intl.DisplayNames.
const NAMES_BY_CURRENCY: Record<string, string> = currencyNames;
const COMMON_CURRENCIES = ['GBP', 'EUR', 'USD'];

export function getDeviceCurrency(): string | undefined {
  return getLocales()[0].currencyCode ?? undefined;
}

/** Returns "Euro (EUR)", or only the code of a currency that has no name here. */
export function describeCurrency(currency: string): string {
  const name = NAMES_BY_CURRENCY[currency];
  return name ? `${name} (${currency})` : currency;
}

/** Returns the likeliest currencies first, then the others by name. */
export function listCurrencyOptions(currentCurrency: string): { value: string; label: string }[] {
  const namedCurrencies = Object.keys(NAMES_BY_CURRENCY).sort((first, second) =>
    compareNames(describeCurrency(first), describeCurrency(second)),
  );
  const currencies = new Set([
    currentCurrency,
    getDeviceCurrency() ?? currentCurrency,
    ...COMMON_CURRENCIES,
    ...namedCurrencies,
  ]);
  return [...currencies].map((value) => ({ value, label: describeCurrency(value) }));
}
