import { defineLabor, defineMaterial } from "./defineSeedItem";

export const IRRIGATION_ITEMS = {
  irrigation: [
    defineMaterial("spray-head", "Pop-up spray sprinkler", "each"),
    defineMaterial("rotor-head", "Rotor sprinkler", "each"),
    defineLabor("install-head", "Install sprinkler head", "each"),
    defineMaterial("zone-valve", { imperial: "Zone valve, 1 in", metric: "Solenoid valve, 25 mm" }, "each"),
    defineMaterial("valve-box", "Valve box", "each"),
    defineLabor("install-valve", "Install and wire valve", "each"),
    defineMaterial("controller", "Smart controller", "each"),
    defineMaterial("rain-sensor", "Rain sensor", "each"),
    defineMaterial("backflow-preventer", "Backflow preventer", "each"),
    defineMaterial("lateral-pipe", { imperial: "Poly pipe, 1 in", metric: "Poly pipe, 25 mm" }, "length"),
    defineLabor("trench-pipe", "Trench and lay pipe", "length"),
    defineMaterial("drip-line", { imperial: "Drip line, 1/2 in", metric: "Drip line, 13 mm" }, "length"),
    defineMaterial("drip-kit", "Drip valve, filter and regulator", "each"),
    defineLabor("lay-drip-line", "Lay and pin drip line", "length"),
    defineLabor("irrigation-repair", "Irrigation repair", "hr"),
  ],
  maintenance: [
    defineLabor("irrigation-startup", "Spring start-up and check", "visit"),
    defineLabor("irrigation-winterizing", "Winterize system", "visit"),
  ],
};
