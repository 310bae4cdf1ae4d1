export const EXTRA_FEE_LABELS = {
  dump: "Dump fee",
  delivery: "Delivery",
  rental: "Equipment rental",
  permit: "Permit",
};

export function formatFeeName({ kind, description }) {
  return description ? `${EXTRA_FEE_LABELS[kind]}: ${description}` : EXTRA_FEE_LABELS[kind];
}
