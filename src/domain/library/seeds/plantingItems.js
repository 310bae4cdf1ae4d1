import { defineLabor, defineMaterial } from "./defineSeedItem";

export const PLANTING_ITEMS = {
  planting: [
    defineMaterial("annual", "Annual", "each", { material: "plants", potSize: { imperial: "4 in", metric: "100 mm" } }),
    defineMaterial("groundcover", "Groundcover", "each", {
      material: "plants",
      potSize: { imperial: "4 in", metric: "100 mm" },
    }),
    defineMaterial("perennial", "Perennial", "each", {
      material: "plants",
      potSize: { imperial: "#1", metric: "140 mm" },
    }),
    defineMaterial("ornamental-grass", "Ornamental grass", "each", {
      material: "plants",
      potSize: { imperial: "#2", metric: "200 mm" },
    }),
    defineMaterial("small-shrub", "Shrub", "each", {
      material: "plants",
      potSize: { imperial: "#3", metric: "200 mm" },
    }),
    defineMaterial("medium-shrub", "Shrub", "each", {
      material: "plants",
      potSize: { imperial: "#5", metric: "300 mm" },
    }),
    defineMaterial("large-shrub", "Shrub", "each", {
      material: "plants",
      potSize: { imperial: "#7", metric: "400 mm" },
    }),
    defineMaterial("boxwood", { imperial: "Boxwood", metric: "Buxus" }, "each", {
      material: "plants",
      potSize: { imperial: "#3", metric: "200 mm" },
    }),
    defineMaterial("hydrangea", "Hydrangea", "each", {
      material: "plants",
      potSize: { imperial: "#3", metric: "200 mm" },
    }),
    defineMaterial("rose", "Shrub rose", "each", { material: "plants", potSize: { imperial: "#3", metric: "200 mm" } }),
    defineMaterial("screening-plant", { imperial: "Arborvitae", metric: "Lilly pilly" }, "each", {
      material: "plants",
      potSize: { imperial: "#7", metric: "300 mm" },
    }),
    defineMaterial("ornamental-tree", "Ornamental tree", "each", {
      material: "plants",
      potSize: { imperial: "#15", metric: "45 L" },
    }),
    defineMaterial("shade-tree", "Shade tree", "each", {
      material: "plants",
      potSize: { imperial: "#25", metric: "100 L" },
    }),
    defineLabor("plant-small", "Plant small pot", "each"),
    defineLabor("plant-medium", "Plant medium pot", "each"),
    defineLabor("plant-large", "Plant large pot", "each"),
    defineLabor("plant-tree", "Plant tree", "each"),
    defineMaterial("tree-stakes", "Tree stakes and ties", "each"),
    defineMaterial("planting-mix", "Planting mix", "volume", { material: "compost" }),
    defineLabor("till-planting-bed", "Till and amend bed", "area"),
    defineLabor("transplanting", "Transplanting", "hr"),
  ],
  maintenance: [defineLabor("shrub-pruning", "Shrub pruning", "hr")],
};
