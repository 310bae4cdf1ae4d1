export const MAX_AMOUNT_CENTS = 100_000_000 * 100;
export const MAX_LINE_ITEM_COUNT = 1000;
export const MAX_DIMENSION = { imperial: 100_000, metric: 30_480 };
