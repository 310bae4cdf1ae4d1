import { formatDecimal, roundUpToStep, toBig } from "../../utils/decimal";
import { formatCount } from "../../utils/text";
import { UNITS } from "../units";
import { formatOperand } from "./calculationResult";
import { BAG_UNITS, getDensityName } from "./materialDefaults";

// cu ft per cu yd, and liters per m³.
const BAG_UNITS_PER_VOLUME = { imperial: 27, metric: 1000 };

function describePackages(amount, packageSize, noun, unit) {
  // Rounding first drops the remainder of a repeating decimal: 1.851851… cu yd is 25 bags, not 25.000…01.
  const count = Number(roundUpToStep(toBig(amount).div(packageSize).round(6), 1));
  return `${formatCount(count, noun)} of ${formatOperand(packageSize)} ${unit}`;
}

/** Other ways to order a quantity, such as ["35 bags of 2 cu ft", "about 1.29 tons"]. */
export function describePackaging({ material, quantity, unit }, defaults, unitSystem) {
  const units = UNITS[unitSystem];
  const density = defaults[getDensityName(material)];
  if (density && unit === units.volume) {
    const weight = formatDecimal(toBig(quantity).times(density), { maxDigits: 2 });
    const bagVolume = toBig(quantity).times(BAG_UNITS_PER_VOLUME[unitSystem]);
    return [
      describePackages(bagVolume, defaults.bagVolume, "bag", BAG_UNITS[unitSystem]),
      `about ${weight} ${units.bulkWeight}${weight === "1" ? "" : "s"}`,
    ];
  }
  if (unit !== units.area) return [];

  const pallets = describePackages(quantity, defaults.palletArea, "pallet", unit);
  if (material === "sod") return [describePackages(quantity, defaults.rollArea, "roll", unit), pallets];
  return material === "pavers" ? [pallets] : [];
}
