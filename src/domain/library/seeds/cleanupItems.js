import { defineLabor } from "./defineSeedItem";

export const CLEANUP_ITEMS = {
  cleanup: [
    defineLabor("seasonal-cleanup", "Seasonal cleanup", "hr"),
    defineLabor("spring-cleanup", "Spring cleanup", "visit"),
    defineLabor("fall-cleanup", { imperial: "Fall cleanup", metric: "Autumn cleanup" }, "visit"),
    defineLabor("leaf-removal", "Leaf removal", "hr"),
    defineLabor("cut-back-perennials", "Cut back perennials", "hr"),
    defineLabor("small-shrub-removal", "Shrub removal, small", "each"),
    defineLabor("large-shrub-removal", "Shrub removal, large", "each"),
    defineLabor("small-tree-removal", "Small tree removal", "each"),
    defineLabor(
      "small-stump-grinding",
      { imperial: "Stump grinding, up to 12 in", metric: "Stump grinding, up to 30 cm" },
      "each",
    ),
    defineLabor(
      "large-stump-grinding",
      { imperial: "Stump grinding, over 12 in", metric: "Stump grinding, over 30 cm" },
      "each",
    ),
    defineLabor("brush-clearing", "Brush clearing", "hr"),
    defineLabor("storm-cleanup", "Storm debris cleanup", "hr"),
    defineLabor("gutter-cleaning", "Gutter cleaning", "length"),
    defineLabor("pressure-washing", "Pressure washing", "area"),
    defineLabor("haul-debris", { imperial: "Haul away yard waste", metric: "Haul away green waste" }, "load"),
  ],
};
