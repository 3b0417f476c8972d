const GTIN_LENGTH = 14;
/** Examples: 95012346, 036000291452, 5012345678900, 09506000134352 */
const GTIN_PATTERN = /^(?:\d{8}|\d{12,14})$/;
/** The zeros that pad an 8, 12 or 13-digit code, as in 00036000291452 */
const PADDING_PATTERN = /^(?:0{6}|0{1,2})/;
/** Example: 03523322 */
const UPC_E_PATTERN = /^0\d{7}$/;

function hasValidCheckDigit(gtin: string): boolean {
  const weightedSum = Array.from(gtin, Number).reduce(
    (sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

/** Returns `digits` padded to a GTIN-14, or null when its length or check digit is invalid. */
export function normalizeGtin(digits: string): string | null {
  if (!GTIN_PATTERN.test(digits)) return null;
  const gtin = digits.padStart(GTIN_LENGTH, '0');
  return hasValidCheckDigit(gtin) ? gtin : null;
}

/** Returns the UPC-A form of a UPC-E code. Any other value of `code` is returned unchanged. */
export function expandUpcE(code: string): string {
  if (!UPC_E_PATTERN.test(code)) return code;
  // The digit before the check digit encodes the index of the suppressed zeros.
  const modeDigit = code.charAt(6);
  const checkDigit = code.charAt(7);
  if (modeDigit <= '2') {
    return `${code.slice(0, 3)}${modeDigit}0000${code.slice(3, 6)}${checkDigit}`;
  }
  if (modeDigit === '3') return `${code.slice(0, 4)}00000${code.slice(4, 6)}${checkDigit}`;
  if (modeDigit === '4') return `${code.slice(0, 5)}00000${code.slice(5, 6)}${checkDigit}`;
  return `${code.slice(0, 6)}0000${modeDigit}${checkDigit}`;
}

/** Returns the shortest standard form of a GTIN-14. */
export function formatGtin(gtin: string): string {
  return gtin.replace(PADDING_PATTERN, '');
}
