export const TRADE_LABELS = {
  lawnCare: "Lawn care",
  bedsAndMulch: "Beds and mulch",
  planting: "Planting",
  hardscape: "Hardscape",
  irrigation: "Irrigation",
  cleanup: "Cleanup and removal",
};

export const TRADES = Object.keys(TRADE_LABELS);

export const TRADE_DESCRIPTIONS = {
  lawnCare: "Mowing, aeration, sod and seeding",
  bedsAndMulch: "Mulch, soil, gravel and edging",
  planting: "Perennials, shrubs and trees",
  hardscape: "Patios, walkways and walls",
  irrigation: "Sprinklers, valves and drip line",
  cleanup: "Seasonal cleanups, shrubs and stumps",
};

/** An imported item can carry a trade of the owner's own, which is its own label. */
export function getTradeLabel(trade) {
  return TRADES.includes(trade) ? TRADE_LABELS[trade] : trade;
}
