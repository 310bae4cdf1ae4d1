export const PAYMENT_METHOD_ICONS = {
  cash: "cash-outline",
  check: "wallet-outline",
  card: "card-outline",
  transfer: "swap-horizontal-outline",
  other: "ellipsis-horizontal",
};
