import { defineLabor, defineMaterial } from "./defineSeedItem";

export const BEDS_AND_MULCH_ITEMS = {
  bedPreparation: [
    defineMaterial("hardwood-mulch", "Hardwood mulch", "volume", { material: "mulch" }),
    defineMaterial("black-mulch", "Black dyed mulch", "volume", { material: "mulch" }),
    defineMaterial("cedar-mulch", { imperial: "Cedar mulch", metric: "Cypress mulch" }, "volume", {
      material: "mulch",
    }),
    defineMaterial("pine-bark", "Pine bark nuggets", "volume", { material: "mulch" }),
    defineLabor("spread-mulch", "Spread mulch", "volume"),
    defineMaterial("topsoil", "Screened topsoil", "volume", { material: "topsoil" }),
    defineMaterial("garden-mix", "Garden soil mix", "volume", { material: "topsoil" }),
    defineMaterial("compost", "Compost", "volume", { material: "compost" }),
    defineLabor("spread-soil", "Spread soil or compost", "volume"),
    defineMaterial("river-rock", "River rock", "volume", { material: "gravel" }),
    defineMaterial("pea-gravel", "Pea gravel", "volume", { material: "gravel" }),
    defineLabor("spread-gravel", "Spread gravel or rock", "volume"),
    defineMaterial("landscape-fabric", { imperial: "Landscape fabric", metric: "Weed mat" }, "area"),
    defineLabor("lay-fabric", { imperial: "Lay and pin fabric", metric: "Lay and pin weed mat" }, "area"),
    defineMaterial("steel-edging", "Steel edging", "length", { material: "edging" }),
    defineMaterial("aluminum-edging", { imperial: "Aluminum edging", metric: "Aluminium edging" }, "length", {
      material: "edging",
    }),
    defineMaterial("plastic-edging", "Plastic edging", "length", { material: "edging" }),
    defineLabor("install-edging", "Install edging", "length"),
    defineLabor("spade-edge", "Cut spade edge", "length"),
    defineLabor("prepare-bed", "Weed and prepare bed", "area"),
    defineLabor("cut-new-bed", "Cut new bed from lawn", "area"),
    defineMaterial("pre-emergent", "Pre-emergent weed preventer", "area"),
  ],
  maintenance: [
    defineLabor("hand-weeding", "Hand weeding", "hr"),
    defineLabor("bed-maintenance", "Bed maintenance", "visit"),
  ],
};
