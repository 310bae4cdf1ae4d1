import { getMaterialDefaults } from "./materialDefaults";
import { describePackaging } from "./packaging";

function describeOrder(order, unitSystem = "imperial", overrides = {}) {
  return describePackaging(order, getMaterialDefaults(overrides, unitSystem), unitSystem);
}

test("a volume is also given in bags and tons", () => {
  expect(describeOrder({ material: "gravel", quantity: "2", unit: "cu yd" })).toEqual([
    "27 bags of 2 cu ft",
    "about 2.8 tons",
  ]);
});

test("a metric volume uses 50 L bags and tonnes per m³", () => {
  expect(describeOrder({ material: "gravel", quantity: "2", unit: "m³" }, "metric")).toEqual([
    "40 bags of 50 L",
    "about 3.32 tonnes",
  ]);
});

test("a repeating decimal does not add a bag", () => {
  const [bags] = describeOrder({ material: "mulch", quantity: "1.85185185185185185186", unit: "cu yd" });
  expect(bags).toBe("25 bags of 2 cu ft");
});

test("sod is also given in rolls and pallets", () => {
  expect(describeOrder({ material: "sod", quantity: "2814", unit: "sq ft" })).toEqual([
    "282 rolls of 10 sq ft",
    "7 pallets of 450 sq ft",
  ]);
});

test("the owner's bag size replaces the default", () => {
  const overrides = { imperial: { bagVolume: "3" } };
  const [bags] = describeOrder({ material: "mulch", quantity: "2", unit: "cu yd" }, "imperial", overrides);
  expect(bags).toBe("18 bags of 3 cu ft");
});

test("an override in one unit system does not apply to the other", () => {
  expect(getMaterialDefaults({ imperial: { bagVolume: "3" } }, "metric").bagVolume).toBe("50");
});
