import { defineLabor, defineMaterial } from "./defineSeedItem";

export const LAWN_CARE_ITEMS = {
  lawn: [
    defineMaterial("sod", { imperial: "Sod", metric: "Turf" }, "area", { material: "sod" }),
    defineMaterial("premium-sod", { imperial: "Premium sod", metric: "Premium turf" }, "area", { material: "sod" }),
    defineLabor("lay-sod", { imperial: "Lay and roll sod", metric: "Lay and roll turf" }, "area"),
    defineLabor("strip-lawn", "Strip old lawn", "area"),
    defineLabor("grade-lawn", "Till and fine grade", "area"),
    defineMaterial("lawn-soil", "Lawn soil mix", "volume", { material: "topsoil" }),
    defineLabor("spread-lawn-soil", "Spread lawn soil", "volume"),
    defineMaterial("grass-seed", "Grass seed, sun and shade", "weight", { material: "seed" }),
    defineMaterial("shade-seed", "Grass seed, dense shade", "weight", { material: "seed" }),
    defineMaterial("starter-fertilizer", { imperial: "Starter fertilizer", metric: "Starter fertiliser" }, "weight", {
      material: "fertilizer",
    }),
    defineLabor("sow-seed", "Seed and rake in", "area"),
    defineMaterial("straw-cover", "Straw cover", "area"),
    defineLabor("core-aeration", "Core aeration", "area"),
    defineLabor("overseeding", "Overseeding", "area"),
    defineLabor("dethatching", "Dethatching", "area"),
    defineMaterial("top-dressing", "Compost top dressing", "volume", { material: "compost" }),
  ],
  maintenance: [
    defineLabor("mowing-visit", "Mow, trim and blow", "visit"),
    defineLabor("mowing-hour", "Mowing", "hr"),
    defineLabor("trim-edges", "Trim and edge", "length"),
    defineLabor("overgrown-mowing", "Overgrown first cut", "hr"),
    defineLabor("bag-clippings", "Bag and remove clippings", "visit"),
    defineMaterial("lawn-fertilizer", { imperial: "Lawn fertilizer", metric: "Lawn fertiliser" }, "weight", {
      material: "fertilizer",
    }),
    defineLabor("apply-fertilizer", { imperial: "Apply fertilizer", metric: "Apply fertiliser" }, "visit"),
    defineLabor("weed-control", "Broadleaf weed control", "visit"),
    defineLabor("grub-control", "Grub control", "visit"),
    defineLabor("hedge-trimming", "Hedge trimming", "hr"),
  ],
};
