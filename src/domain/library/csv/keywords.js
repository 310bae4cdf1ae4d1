import { SECTION_LABELS } from "../../sections";
import { TRADE_LABELS } from "../trades";

/** Reduces a header or keyword to lowercase letters and digits: "Pot Size", "pot_size" and "potSize" are equal. */
function toKeyword(text) {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/&/g, "and")
    .replace(/[\s_\-./:*]/g, "");
}

/** Returns a function from any spelling in `spellingsByValue`, or the value itself, to that value (else undefined). */
function createLookup(spellingsByValue) {
  const valuesByKeyword = new Map(
    Object.entries(spellingsByValue).flatMap(([value, spellings]) =>
      [value, spellings].flat().map((spelling) => [toKeyword(spelling), value]),
    ),
  );
  return (text) => (Object.hasOwn(spellingsByValue, text) ? text : valuesByKeyword.get(toKeyword(text)));
}

export const findColumn = createLookup({
  id: [],
  section: [],
  trade: [],
  name: [],
  pricingMode: [],
  unit: [],
  potSize: [],
  price: [],
  costClass: [],
  cost: [],
});

/** Other headers for a column, used only when the file has no column under the standard name. */
export const findColumnByAlias = createLookup({
  section: ["category"],
  name: ["item", "item name", "description"],
  pricingMode: ["pricing", "priced by"],
  unit: ["units", "uom", "unit of measure"],
  price: ["unit price", "rate", "sell price"],
  costClass: ["class"],
  cost: ["unit cost", "my cost"],
});

export const findSection = createLookup({
  ...SECTION_LABELS,
  bedPreparation: [SECTION_LABELS.bedPreparation, "bed prep"],
});

export const findTrade = createLookup(TRADE_LABELS);

export const findPricingMode = createLookup({
  unit: ["by unit", "per unit"],
  hour: ["by hour", "per hour", "hourly"],
  potSize: ["by pot size", "pot"],
});

export const findCostClass = createLookup({ materials: ["material"], labor: ["labour"] });

export const findUnit = createLookup({
  "sq ft": ["sf", "ft2", "square foot", "square feet"],
  "m²": ["sq m", "square metre", "square metres", "square meter", "square meters"],
  "cu yd": ["cy", "yd3", "cu yds", "cubic yard", "cubic yards"],
  "m³": ["cu m", "cubic metre", "cubic metres", "cubic meter", "cubic meters"],
  ft: ["lf", "lin ft", "linear ft", "linear foot", "linear feet", "foot", "feet"],
  m: ["lm", "metre", "metres", "meter", "meters"],
  lb: ["lbs", "pound", "pounds"],
  kg: ["kgs"],
  ton: ["tons"],
  tonne: ["tonnes"],
  each: ["ea"],
  hr: ["hrs", "hour", "hours"],
  visit: ["visits"],
});
