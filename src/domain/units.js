export const UNITS = {
  imperial: { area: "sq ft", volume: "cu yd", length: "ft", depth: "in", weight: "lb", bulkWeight: "ton" },
  metric: { area: "m²", volume: "m³", length: "m", depth: "cm", weight: "kg", bulkWeight: "tonne" },
};
