export const SAMPLE_CUSTOMERS = [
  ["Lakeside Dental", "8 Shoreline Drive", "office@lakesidedental.example"],
  ["Oakridge HOA", "1200 Oakridge Parkway", "board@oakridge.example"],
  ["Maple Court", "54 Maple Court", "manager@maplecourt.example"],
  ["Hilltop Bakery", "310 Summit Avenue", "hello@hilltopbakery.example"],
  ["Birch Lane", "17 Birch Lane", "birchlane@mail.example"],
  ["Dana Whitfield", "742 Juniper Way", "dana.whitfield@mail.example"],
  ["Marcus Okafor", "29 Prairie View Road", "m.okafor@mail.example"],
  ["Elena Núñez", "905 Cardinal Street", "elena.nunez@mail.example"],
  ["Tom and Priya Shah", "66 Heron Circle", "shahfamily@mail.example"],
  ["Riverside Chapel", "2 Mill Road", "office@riversidechapel.example"],
  ["Grace Lindqvist", "481 Aspen Trail", ""],
].map(([name, street, email], index) => ({
  name,
  email,
  siteAddress: `${street}, Madison, WI`,
  phone: `(608) 555-01${10 + index}`,
}));

/**
 * Oldest first. `ageDays` is the number of days before today on which the estimate was written and sent, and `dimensionA`
 * replaces the first dimension of the plan's first measurement.
 */
export const SAMPLE_JOBS = [
  { customer: "Riverside Chapel", plan: "cleanup", ageDays: 96, outcome: "accepted" },
  { customer: "Marcus Okafor", plan: "planting", dimensionA: "52", ageDays: 80, outcome: "declined" },
  { customer: "Dana Whitfield", plan: "patio", dimensionA: "18", ageDays: 68, outcome: "signed" },
  { customer: "Grace Lindqvist", plan: "drip", ageDays: 52, outcome: "sent" },
  { customer: "Elena Núñez", plan: "planting", dimensionA: "64", ageDays: 47, outcome: "signed" },
  { customer: "Tom and Priya Shah", plan: "sod", dimensionA: "35", ageDays: 36, outcome: "declined" },
  { customer: "Marcus Okafor", plan: "mulch", dimensionA: "110", ageDays: 33, outcome: "signed" },
  { customer: "Oakridge HOA", plan: "sod", ageDays: 28, outcome: "sent" },
  { customer: "Riverside Chapel", plan: "lawnCare", ageDays: 21, outcome: "accepted" },
  { customer: "Grace Lindqvist", plan: "mulch", dimensionA: "75", ageDays: 14, outcome: "signed" },
  { customer: "Hilltop Bakery", plan: "drip", ageDays: 9, outcome: "sent" },
  { customer: "Tom and Priya Shah", plan: "planting", ageDays: 8, outcome: "signed" },
  { customer: "Maple Court", plan: "patio", ageDays: 4, outcome: "sent" },
  { customer: "Birch Lane", plan: "cleanup", ageDays: 2, outcome: "sent" },
  { customer: "Elena Núñez", plan: "mulch", ageDays: 1, outcome: "draft" },
  { customer: "Lakeside Dental", plan: "bedsAndPatio", ageDays: 0, outcome: "draft" },
];
