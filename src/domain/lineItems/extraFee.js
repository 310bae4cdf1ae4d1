import { localizeWords } from "../regionalWords";

export const EXTRA_FEE_LABELS = {
  dump: "Dump fee",
  delivery: "Delivery",
  rental: "Equipment rental",
  permit: "Permit",
};

export function formatFeeName({ kind, description }, currency) {
  const label = localizeWords(EXTRA_FEE_LABELS[kind], currency);
  return description ? `${label}: ${description}` : label;
}
