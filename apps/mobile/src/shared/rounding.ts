// The precision that the server stores.
const QUANTITY_DECIMALS = 3;
const PRICE_DECIMALS = 2;

/** Also removes floating-point error, so that 1 - 0.7 equals 0.3. */
export function roundQuantity(quantity: number): number {
  return Number(quantity.toFixed(QUANTITY_DECIMALS));
}

export function roundPrice(price: number): number {
  return Number(price.toFixed(PRICE_DECIMALS));
}
