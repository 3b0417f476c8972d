import type { IsoDate } from '../../shared/dates';
import { parseGs1Date, parseGs1Elements } from './barcode/gs1';
import { expandUpcE, normalizeGtin } from './barcode/gtin';

export interface ParsedBarcode {
  /** Always 14 digits, so that every symbology of one product gives the same value. */
  gtin: string;
  expiryDate: IsoDate | null;
}

/** GS1 application identifiers in order of preference: use by, best before, sell by. */
const EXPIRY_IDENTIFIERS = ['17', '15', '16'];
const GTIN_IDENTIFIER = '01';
/** The spaces and hyphens of "5 012345 678900" or "0-36000-29145-2" */
const DIGIT_GROUP_SEPARATOR_PATTERN = /[\s-]/g;

function parsePlainGtin(digits: string): ParsedBarcode | null {
  const gtin = normalizeGtin(digits);
  return gtin === null ? null : { gtin, expiryDate: null };
}

function parseGs1Barcode(data: string): ParsedBarcode | null {
  const elements = parseGs1Elements(data);
  const gtin = normalizeGtin(elements.get(GTIN_IDENTIFIER) ?? '');
  if (gtin === null) return null;
  const dates = EXPIRY_IDENTIFIERS.map((identifier) =>
    parseGs1Date(elements.get(identifier) ?? ''),
  );
  return { gtin, expiryDate: dates.find((date) => date !== null) ?? null };
}

/**
 * Returns the product that a scanned code identifies, or null when `data` holds no valid GTIN.
 * `type` is expo-camera's symbology name; only it distinguishes UPC-E from EAN-8.
 */
export function parseBarcode({ type, data }: { type: string; data: string }): ParsedBarcode | null {
  const text = data.trim();
  if (type === 'upc_e') return parsePlainGtin(expandUpcE(text));
  return parsePlainGtin(text) ?? parseGs1Barcode(text);
}

/** Parses the number printed under a barcode. Eight digits that are valid both ways are read as UPC-E. */
export function parseTypedBarcode(text: string): ParsedBarcode | null {
  const data = text.replace(DIGIT_GROUP_SEPARATOR_PATTERN, '');
  return parseBarcode({ type: 'upc_e', data }) ?? parseBarcode({ type: 'ean8', data });
}
