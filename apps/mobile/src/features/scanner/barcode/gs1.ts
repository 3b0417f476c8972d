import { isExists } from 'date-fns/isExists';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { toIsoDate, type IsoDate } from '../../../shared/dates';

/** GS1 values by application identifier, for example "01" -> "09506000134352". */
export type Gs1Elements = ReadonlyMap<string, string>;

/** The FNC1 character, which terminates a variable-length element. */
const GROUP_SEPARATOR = '\u001d';
const IDENTIFIER_PREFIX_LENGTH = 2;

/** Examples: ]C1 (GS1-128), ]d2 (GS1 DataMatrix), ]Q3 (GS1 QR Code) */
const SYMBOLOGY_IDENTIFIER_PATTERN = /^\][A-Za-z]\d/;
/** One element of predefined length, such as 17270331 or 3103000450, or else the remaining text, such as 10AB1. */
const ELEMENT_PATTERN = /00\d{18}|0[1-3]\d{14}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14}|.+/g;
/** Example: (17)270331 */
const BRACKETED_ELEMENT_PATTERN = /\((\d{2,4})\)([^(]*)/g;
/** Example: https://example.com/products/01/09506000134352/10/AB1 */
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]+?\/(?:01|gtin)\/(\d{8,14})(?:[/?#]|$)/i;
/** Examples: ?17=270331, &exp=270331 */
const DATE_PARAMETER_PATTERN = /[?&](\d{2}|exp)=(\d{6})(?=[&#]|$)/g;
/** Example: 270331 */
const DATE_PATTERN = /^\d{6}$/;

function parseDigitalLink(url: string, gtin: string): Gs1Elements {
  const elements = new Map([['01', gtin]]);
  for (const [, name = '', value = ''] of url.matchAll(DATE_PARAMETER_PATTERN)) {
    elements.set(name === 'exp' ? '17' : name, value);
  }
  return elements;
}

function parseBracketedElements(text: string): Gs1Elements {
  const matches = [...text.matchAll(BRACKETED_ELEMENT_PATTERN)];
  return new Map(matches.map(([, identifier = '', value = '']) => [identifier, value.trim()]));
}

/** Keys are the first two digits of each identifier: the GTIN and the dates have no longer one. */
function parseElementString(text: string): Gs1Elements {
  const elements = text
    .replace(SYMBOLOGY_IDENTIFIER_PATTERN, '')
    .split(GROUP_SEPARATOR)
    .flatMap((group) => group.match(ELEMENT_PATTERN) ?? []);
  return new Map(
    elements.map((element) => [
      element.slice(0, IDENTIFIER_PREFIX_LENGTH),
      element.slice(IDENTIFIER_PREFIX_LENGTH),
    ]),
  );
}

/** Parses a GS1 Digital Link URL or an element string, with or without bracketed identifiers. */
export function parseGs1Elements(data: string): Gs1Elements {
  const digitalLinkGtin = DIGITAL_LINK_PATTERN.exec(data)?.[1];
  if (digitalLinkGtin !== undefined) return parseDigitalLink(data, digitalLinkGtin);
  return data.startsWith('(') ? parseBracketedElements(data) : parseElementString(data);
}

/** Converts YYMMDD to an ISO date, or to null when it does not exist. Day 00 is the month's last day. */
export function parseGs1Date(value: string): IsoDate | null {
  if (!DATE_PATTERN.test(value)) return null;
  const year = 2000 + Number(value.slice(0, 2));
  const monthIndex = Number(value.slice(2, 4)) - 1;
  const day = Number(value.slice(4));
  if (!isExists(year, monthIndex, Math.max(day, 1))) return null;
  const date =
    day === 0 ? lastDayOfMonth(new Date(year, monthIndex)) : new Date(year, monthIndex, day);
  return toIsoDate(date);
}
