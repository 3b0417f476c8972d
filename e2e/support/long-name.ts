/** Has 60 characters, the most that the server accepts for an item or a shopping entry. */
export const LONG_NAME = 'Extra mature farmhouse cheddar with caramelised onion relish';
