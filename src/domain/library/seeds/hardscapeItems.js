import { defineLabor, defineMaterial } from "./defineSeedItem";

export const HARDSCAPE_ITEMS = {
  hardscape: [
    defineLabor("excavation", "Excavate and grade", "volume"),
    defineMaterial("geotextile", "Geotextile fabric", "area"),
    defineMaterial("base-gravel", { imperial: "Crushed stone base", metric: "Road base" }, "volume", {
      material: "gravel",
    }),
    defineLabor("compact-base", "Place and compact base", "area"),
    defineMaterial("bedding-sand", "Bedding sand", "volume", { material: "sand" }),
    defineMaterial("concrete-pavers", "Concrete pavers", "area", { material: "pavers" }),
    defineMaterial("brick-pavers", "Clay brick pavers", "area", { material: "pavers" }),
    defineMaterial("flagstone", "Flagstone", "area", { material: "pavers" }),
    defineLabor("lay-patio", "Lay patio pavers", "area"),
    defineLabor("lay-walkway", "Lay walkway pavers", "area"),
    defineMaterial("edge-restraint", "Paver edge restraint", "length", { material: "edging" }),
    defineMaterial("joint-sand", "Polymeric joint sand", "area"),
    defineLabor("seal-pavers", "Clean and seal pavers", "area"),
    defineMaterial("wall-block", "Retaining wall block", "each", { material: "wallBlocks" }),
    defineMaterial("wall-cap", "Wall cap", "each", { material: "wallCaps" }),
    defineLabor("wall-footing", "Dig and level wall footing", "length"),
    defineLabor("build-wall", "Lay wall block", "each"),
    defineMaterial("wall-backfill", "Wall base and drainage stone", "length"),
    defineMaterial("drain-pipe", { imperial: "Perforated drain pipe, 4 in", metric: "Ag pipe, 100 mm" }, "length"),
    defineMaterial("stone-step", "Stone step", "each"),
    defineMaterial("stepping-stone", "Stepping stone", "each"),
    defineLabor("hardscape-labor", "Hardscape work", "hr"),
  ],
  cleanup: [defineLabor("haul-spoil", "Haul away excavated soil", "load")],
};
