import { z } from "zod";
import { toBig } from "../../utils/decimal";
import { createDecimalField } from "../fields";
import { UNITS } from "../units";
import { MATERIALS } from "./materials";

const TONS_PER_CU_YD = { mulch: "0.5", topsoil: "1.2", compost: "0.55", gravel: "1.4", sand: "1.35" };
const DENSITY_FACTORS = { imperial: "1", metric: "1.187" };
const PACKAGE_SIZES = {
  imperial: { bagVolume: "2", rollArea: "10", palletArea: "450" },
  metric: { bagVolume: "50", rollArea: "1", palletArea: "50" },
};
const BULK_MATERIALS = Object.keys(TONS_PER_CU_YD);

export const BAG_UNITS = { imperial: "cu ft", metric: "L" };

export function getDensityName(material) {
  return `${material}Density`;
}

function mapDensities(getValue) {
  return Object.fromEntries(BULK_MATERIALS.map((material) => [getDensityName(material), getValue(material)]));
}

/** Densities and package sizes in unitSystem. `overrides` is the profile's materialDefaults, keyed by unit system. */
export function getMaterialDefaults(overrides, unitSystem) {
  return {
    ...mapDensities((material) =>
      toBig(TONS_PER_CU_YD[material]).times(DENSITY_FACTORS[unitSystem]).round(3).toFixed(),
    ),
    ...PACKAGE_SIZES[unitSystem],
    ...overrides?.[unitSystem],
  };
}

export function listMaterialDefaultFields(unitSystem) {
  const { area, bulkWeight, volume } = UNITS[unitSystem];
  return [
    ...BULK_MATERIALS.map((material) => ({
      name: getDensityName(material),
      label: `${MATERIALS[material].label} weight`,
      unit: `${bulkWeight}s/${volume}`,
    })),
    { name: "bagVolume", label: "Bag size", unit: BAG_UNITS[unitSystem] },
    { name: "rollArea", label: "Sod roll", unit: area },
    { name: "palletArea", label: "Pallet", unit: area },
  ];
}

export const materialDefaultsSchema = z.object({
  ...mapDensities(() => createDecimalField({ noun: "a weight", max: 10 })),
  bagVolume: createDecimalField({ noun: "a size", max: 10_000 }),
  rollArea: createDecimalField({ noun: "a size", max: 10_000 }),
  palletArea: createDecimalField({ noun: "a size", max: 10_000 }),
});
